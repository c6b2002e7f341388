import { useToast } from '../components/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import {
  requestPosition,
  type PositionFailure,
} from '../store/pubs/positionSlice';

export const POSITION_FAILURE_MESSAGES: Record<PositionFailure, string> = {
  denied: "Ginnel can't see your location.",
  blocked: 'Location is blocked for Ginnel.',
  switchedOff: 'Location is switched off.',
  timedOut: 'Finding you took too long.',
  unavailable: "Couldn't find your location.",
};

/** The returned function gives the "Open settings" action for a failure that only the system settings resolve. */
export function useSystemSettingsAction() {
  const { location } = useServices();
  const showToast = useToast();

  return (failure: PositionFailure) => {
    if (failure !== 'blocked' && failure !== 'switchedOff') {
      return undefined;
    }
    return {
      label: 'Open settings',
      onPress: () =>
        location.openSettings(failure).catch(() =>
          showToast({
            message: "Couldn't open your phone's settings",
            isError: true,
          }),
        ),
    };
  };
}

/** The returned function prompts for a fix. On failure it tells the user why and resolves to false. */
export function useLocateUser() {
  const dispatch = useAppDispatch();
  const getSystemSettingsAction = useSystemSettingsAction();
  const showToast = useToast();

  return async (): Promise<boolean> => {
    const { status } = await dispatch(requestPosition());
    if (status !== 'located') {
      showToast({
        message: POSITION_FAILURE_MESSAGES[status],
        action: getSystemSettingsAction(status),
      });
    }
    return status === 'located';
  };
}
