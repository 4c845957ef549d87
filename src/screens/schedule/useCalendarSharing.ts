import type { Event } from '@/api/schema';
import { useEventTitleFormatter } from '@/hooks/useEvents';
import { useViewer } from '@/hooks/useViewer';
import { formatCalendarFile } from '@/lib/schedule/icalendar';
import { getPlatformServices } from '@/platform/platformServices';
import { showErrorToast } from '@/stores/toastStore';

// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

/** Returns a function that opens the share sheet with `events` as `<name>.ics`. */
export function useCalendarSharing(): (name: string, events: Event[]) => void {
  const { club } = useViewer();
  const formatTitle = useEventTitleFormatter();
  return (name, events) => {
    const titledEvents = events.map((event) => ({ ...event, title: formatTitle(event) }));
    getPlatformServices()
      .fileSharer.shareText({
        fileName: `${Array.from(name).slice(0, MAX_FILE_NAME_LENGTH).join('')}.ics`,
        mimeType: 'text/calendar',
        text: formatCalendarFile(club.name, titledEvents),
      })
      .catch(showErrorToast);
  };
}
