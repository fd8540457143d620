import { deferScreen } from '@/components/navigation/defer-screen';

export default deferScreen('RentScreen');
