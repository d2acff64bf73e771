import { logger } from 'react-native-logs';

export default logger.createLogger({ severity: 'info' });
