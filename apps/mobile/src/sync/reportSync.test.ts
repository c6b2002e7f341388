import { SAMPLE_PUBS } from '../../dev/fakeApi/sampleData';
import { createPhone, syncPhones } from '../../testing/phone';
import { getPub } from '../storage/pubs/pubRepository';
import { listRejectedItems } from '../storage/sync/rejectedItems';
import { listUnsyncedReports } from '../storage/sync/reportOutbox';
import { submitReport, type ReportAnswer } from '../store/pubs/reportsApi';

const PHONE_OPTIONS = { email: 'sam@example.com', cachedPubs: SAMPLE_PUBS };
const QUIZ_REPORT: ReportAnswer = {
  pubId: 'node/4',
  subject: 'quiz',
  quizDay: 'Thu',
  isPresent: null,
};
const DOG_REPORT: ReportAnswer = {
  pubId: 'node/5',
  subject: 'dogFriendly',
  quizDay: null,
  isPresent: true,
};

it.each([
  [QUIZ_REPORT, { quizReports: 1, quizDay: 'Thu' }],
  [DOG_REPORT, { dogFriendly: true }],
])('updates the cached pub after uploading %j', async (report, expected) => {
  const phone = await createPhone(PHONE_OPTIONS);
  await phone.dispatch(submitReport(report));

  await syncPhones(phone);

  expect(await getPub(phone.database, report.pubId)).toMatchObject(expected);
});

it('keeps a report queued while the server is unreachable', async () => {
  const phone = await createPhone(PHONE_OPTIONS);
  await phone.dispatch(submitReport(DOG_REPORT));
  phone.services.http.setFailure('timeout');

  await syncPhones(phone);

  expect(await listUnsyncedReports(phone.database)).toHaveLength(1);
});

it('uploads the reports that follow a refused one', async () => {
  const phone = await createPhone({
    ...PHONE_OPTIONS,
    pubs: SAMPLE_PUBS.filter(pub => pub.id !== QUIZ_REPORT.pubId),
  });
  await phone.dispatch(submitReport(QUIZ_REPORT));
  await phone.dispatch(submitReport(DOG_REPORT));

  await syncPhones(phone);

  expect(await getPub(phone.database, 'node/5')).toMatchObject({
    dogFriendly: true,
  });
});

it('explains a quiz report that repeats one from another phone', async () => {
  const first = await createPhone(PHONE_OPTIONS);
  const second = await createPhone({
    ...PHONE_OPTIONS,
    fakeApi: first.fakeApi,
  });
  await first.dispatch(submitReport(QUIZ_REPORT));
  await second.dispatch(submitReport(QUIZ_REPORT));

  await syncPhones(first, second);

  expect(await listRejectedItems(second.database)).toMatchObject([
    {
      message:
        "You've already reported the quiz at The Railway this week. Thanks!",
    },
  ]);
});
