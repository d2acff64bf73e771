import { useEffect, useState } from 'react';
import { formatRelativeTime } from '../utils/formatRelativeTime';

const UPDATE_INTERVAL_MS = 60_000;

/** Renders a bare string, so it must be inside an AppText. */
const RelativeTime = ({ timestamp }) => {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return formatRelativeTime(timestamp, currentTime);
};

export default RelativeTime;
