def read_body(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json().get("code")
