import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';

/** The screens that need no camera. */
export const DESTINATIONS = [
  { route: 'Album', icon: Images, title: 'album.title' },
  { route: 'Reports', icon: FileText, title: 'reports.title' },
  { route: 'Guide', icon: BookOpen, title: 'guide.title' },
  { route: 'Settings', icon: Settings, title: 'settings.title' },
] as const;
