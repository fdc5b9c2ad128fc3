import { expect, onTestFinished, test } from 'vitest';
import { NO_WORD_FORMS, parseParadigms, referenceParadigms, scoreWordForms } from '../../bench/word-forms';
import { openShop } from '../support/shop';

async function score(paradigms) {
  const shop = await openShop();
  onTestFinished(() => shop.close());
  return scoreWordForms(paradigms, shop.db, shop.guest);
}

test('every kind of declension finds its noun, with е or ё', async () => {
  const { missed } = await score(
    parseParadigms(`
      автокресло автокресла автокресел автокреслами
      беговел беговелы беговела беговелов
      радионяня радионяни радионянь радионяней
      одеяло одеяла одеял одеялом
      костюм костюмы костюмом костюмов
      шлем шлемы шлемом шлемов
      печать печати печатью печатей
      полотенце полотенца полотенец полотенцем
      кольцо кольца колец кольцами
      платье платья платьев платьем
      стул стулья стульев стуле
      крепление крепления креплений креплением
      ремень ремни ремнём ремней
      чехол чехлы чехлов чехлом
      ковёр ковер ковры ковров
      лев львы льва львов
      лейка леек лейки лейкой
      серьга серёг серег серьги
      котёнок котенка котята котят
      медвежонок медвежата медвежат медвежонком
      попугай попугаи попугаев попугаем
      яйцо яйца яиц яйцами
      санки санок санками санках`),
  );
  expect(missed).toEqual([]);
});

test('at least 99% of the reference word forms put their product first', async ({ skip }) => {
  const paradigms = referenceParadigms();
  if (!paradigms) console.warn(`The word-form score was ${NO_WORD_FORMS}`);
  skip(!paradigms, NO_WORD_FORMS);
  const { tried, missed } = await score(paradigms);
  console.info(`Word forms: ${tried - missed.length} of ${tried}`, missed);
  expect(missed.length / tried).toBeLessThanOrEqual(0.01);
});
