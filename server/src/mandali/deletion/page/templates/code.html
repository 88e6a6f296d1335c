<h1>$title</h1>
<p>$code_instruction</p>
<form method="post">
  <input type="hidden" name="phone" value="$phone" />
  <label for="code">$code_label</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="32" aria-describedby="error" autofocus required />
  <p id="error" class="error" role="alert">$error</p>
  <button class="destructive" name="action" value="confirm">$confirm</button>
  <button name="action" value="send" formnovalidate>$resend_code</button>
  <a href="?lang=$language">$change_phone</a>
</form>
