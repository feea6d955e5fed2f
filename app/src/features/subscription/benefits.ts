import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';

export const benefits = [
  { id: 'scans', icon: Camera, tone: 'green' },
  { id: 'coach', icon: MessageCircle, tone: 'protein' },
  { id: 'coachHistory', icon: CalendarCheck, tone: 'protein' },
  { id: 'checkIn', icon: Target, tone: 'green' },
  { id: 'ideas', icon: ChefHat, tone: 'fat' },
  { id: 'aiNotifications', icon: BellRing, tone: 'fat' },
  { id: 'earlyAccess', icon: FlaskConical, tone: 'carbs' },
] as const;
