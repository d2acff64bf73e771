import Icon from './Icon';

const CheckIndicator = ({ isChecked }) =>
  isChecked ? (
    <Icon name="check-circle" color="accent" size="lg" />
  ) : (
    <Icon name="circle-outline" color="textMuted" size="lg" />
  );

export default CheckIndicator;
