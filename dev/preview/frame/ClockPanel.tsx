import axios from 'axios';
import {useEffect, useState} from 'react';
import {API_PATH} from '../protocol';
import type {PanelProps} from './panel';

const CLOCK_URL = `${API_PATH}/dev/clock`;
const POLL_INTERVAL_MS = 5000;
const STEP_SECONDS = {
  '5 min': 5 * 60,
  '15 min': 15 * 60,
  '30 min': 30 * 60,
  '1 day': 24 * 3600,
  '1 week': 7 * 24 * 3600,
};

const describeTime = async (request: Promise<{data: {now: string}}>) => {
  try {
    return new Date((await request).data.now).toLocaleString(undefined, {
      dateStyle: 'full',
      timeStyle: 'short',
    });
  } catch {
    return 'The server is not answering.';
  }
};

export const ClockPanel = ({sendCommand}: PanelProps) => {
  const [timeText, setTimeText] = useState('');

  useEffect(() => {
    const loadTime = () => describeTime(axios.get(CLOCK_URL)).then(setTimeText);
    loadTime();
    const interval = setInterval(loadTime, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const advanceClock = async (seconds: number) => {
    setTimeText(await describeTime(axios.post(CLOCK_URL, {seconds})));
    sendCommand({type: 'enterForeground'});
  };

  return (
    <section>
      <h2>Server clock</h2>
      <p>{timeText}</p>
      <div className="row">
        {Object.entries(STEP_SECONDS).map(([label, seconds]) => (
          <button key={label} onClick={() => advanceClock(seconds)}>
            +{label}
          </button>
        ))}
      </div>
    </section>
  );
};
