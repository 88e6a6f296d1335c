<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$title · $app_name</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f4f6f6; --surface: #fff; --border: #e0e7e6; --outline: #7c8e8d; --text: #10201f;
        --secondary: #526463; --primary: #0b6b64; --tint: #ddf0ed; --on-fill: #fff;
        --danger: #b3261e; --danger-tint: #fce6e4;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0a1212; --surface: #131f1e; --border: #243534; --outline: #5f7472; --text: #e8f0ef;
          --secondary: #9aaeac; --primary: #5ad1c3; --tint: #143734; --on-fill: #062a27;
          --danger: #ff9a91; --danger-tint: #401c19;
        }
      }
      * { box-sizing: border-box; margin: 0; }
      body { background: var(--background); color: var(--text); font: 1rem/1.55 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
      header { background: linear-gradient(135deg, #07423f, #0b7a6e); color: #fff; padding: 16px 0 72px; }
      nav, main { max-width: 30rem; margin: auto; padding: 0 16px; }
      nav { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700; }
      nav a { margin-left: auto; padding: 12px 18px; border: 1px solid #dff3f0; border-radius: 99px; color: #fff; font-size: 0.95rem; text-decoration: none; }
      main { margin-top: -52px; padding-bottom: 32px; }
      section { display: grid; gap: 12px; margin-bottom: 16px; padding: 24px 20px; border: 1px solid var(--border); border-radius: 22px; background: var(--surface); }
      h1 { font-size: 1.6rem; line-height: 1.35; }
      p, dd { color: var(--secondary); }
      dt, label { font-weight: 600; }
      dd + dt { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
      form { display: grid; gap: 8px; }
      input { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--outline); border-radius: 14px; background: none; color: inherit; font: inherit; font-size: 1.15rem; }
      :focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
      button, section a { min-height: 52px; padding: 13px 16px; border: 0; border-radius: 99px; background: none; color: var(--primary); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      button:active, a:active { opacity: 0.7; }
      .primary, .destructive { margin-top: 8px; background: var(--primary); color: var(--on-fill); }
      .destructive { background: var(--danger); }
      .error { padding: 12px 16px; border-radius: 14px; background: var(--danger-tint); color: var(--danger); }
      .error:empty { display: none; }
    </style>
  </head>
  <body>
    <header>
      <nav>
        <svg width="36" height="36" viewBox="-18 -18 36 36" fill="#fff" aria-hidden="true">
          <circle r="5.5" fill="#ffc043" />
          <circle cx="14" r="3.2" /><circle cx="-14" r="3.2" /><circle cy="14" r="3.2" /><circle cy="-14" r="3.2" />
          <circle cx="9.9" cy="9.9" r="3.2" /><circle cx="-9.9" cy="9.9" r="3.2" />
          <circle cx="9.9" cy="-9.9" r="3.2" /><circle cx="-9.9" cy="-9.9" r="3.2" />
        </svg>
        $app_name
        <a href="?lang=$other_language" lang="$other_language">$other_language_name</a>
      </nav>
    </header>
    <main>
      <section>$content</section>
      <section>
        <dl>
          <dt>$removed_title</dt>
          <dd>$removed</dd>
          <dt>$kept_title</dt>
          <dd>$kept</dd>
          <dt>$cancel_title</dt>
          <dd>$cancel</dd>
        </dl>
      </section>
    </main>
  </body>
</html>
