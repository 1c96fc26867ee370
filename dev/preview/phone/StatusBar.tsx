import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useNow } from './useNow';

export function StatusBar() {
  const { time, format } = useNow();
  return (
    <div className="status-bar" aria-hidden>
      <span>{format.time(time)}</span>
      <span className="island" />
      <span>
        <Ionicons name="airplane" size={17} color="currentColor" />
        <Ionicons name="battery-full" size={25} color="currentColor" />
      </span>
    </div>
  );
}
