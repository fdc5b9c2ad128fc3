<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Лукошко: страница разработчика</title>
    <link rel="icon" href="/dev/logo.svg" />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <h1>{logo} Лукошко <small>страница разработчика</small></h1>
      <nav><a href="/office">Бэк-офис</a> <a href="/openapi.json">Описание API</a></nav>
    </header>
    <main>
      <p id="status" role="status"></p>
      <section class="clock">
        <div>
          <h2>Часы магазина</h2>
          <p id="now"></p>
          <p>Идут только вперёд. Бонусы созревают через 14 дней после получения заказа.</p>
        </div>
        <div class="steps">
          <button data-hours="1">+1 час</button>
          <button data-hours="24">+1 день</button>
          <button data-hours="168">+7 дней</button>
          <button data-hours="336">+14 дней</button>
        </div>
      </section>
      <section class="outbox">
        <h2 id="texts-title">{chats} СМС</h2>
        <ul
          id="texts"
          tabindex="0"
          aria-labelledby="texts-title"
          data-empty="Запросите код в приложении, и он появится здесь."
        ></ul>
      </section>
      <section class="outbox">
        <h2 id="letters-title">{news} Почта</h2>
        <ul
          id="letters"
          tabindex="0"
          aria-labelledby="letters-title"
          data-empty="Запросите код в бэк-офисе, и он появится здесь."
        ></ul>
      </section>
      <section>
        <h2>{family} Покупатели</h2>
        <ul id="shoppers"></ul>
        <p class="note">С любым другим мобильным номером войдёт новый покупатель.</p>
      </section>
      <section>
        <h2>{store} Сотрудники</h2>
        <ul id="staff" data-empty="Тестовых сотрудников нет. Администратора создаёт команда npm run create-admin."></ul>
      </section>
      <section>
        <h2>{tag} Промокоды</h2>
        <ul id="promos" data-empty="Промокодов пока нет. Их создают в бэк-офисе."></ul>
      </section>
    </main>
    <template
      ><li>
        <div>
          <b></b>
          <p class="note"></p>
        </div>
        <button title="Скопировать"></button></li
    ></template>
  </body>
</html>
