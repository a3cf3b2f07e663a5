import {checkHistories} from './checkHistories';

it('converges on the latest edit of every record in 60 random histories', async () => {
  await expect(checkHistories(60, 1)).resolves.toBeUndefined();
});
