import { waitFor } from '@testing-library/react-native';

import { createPhone } from '../../testing/phone';
import { updateMark } from '../../testing/phoneActions';
import { marksApi } from './pubs/marksApi';
import { signInApi } from './account/signInApi';

it('shows a local write while a request hangs', async () => {
  const { getMarks } = marksApi.endpoints;
  const phone = await createPhone();
  await phone.dispatch(getMarks.initiate());
  phone.services.http.delayNextResponse(/auth/, () => new Promise(() => {}));
  phone.dispatch(signInApi.endpoints.requestCode.initiate('sam@example.com'));

  await updateMark(phone, { favourite: true });

  await waitFor(() =>
    expect(getMarks.select()(phone.store.getState()).data).toMatchObject({
      'node/1': { favourite: true },
    }),
  );
});
