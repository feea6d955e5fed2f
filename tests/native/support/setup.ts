import '../fakes/camera';
import '../fakes/network';
import '../fakes/notifications';
import '../fakes/store';
import '../fakes/system';
import '../fakes/textInput';

// Responses and timers update the app between test steps, so React schedules them as on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// With an empty cache, a test also transforms every module that it is the first to use.
jest.setTimeout(180_000);
