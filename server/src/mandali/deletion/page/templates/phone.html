<h1>$title</h1>
<p>$introduction</p>
<form method="post">
  <label for="phone">$phone_label</label>
  <input id="phone" name="phone" type="tel" autocomplete="tel" maxlength="32" value="$phone" aria-describedby="error" required />
  <p id="error" class="error" role="alert">$error</p>
  <button class="primary" name="action" value="send">$send_code</button>
</form>
