from counterdesk.core.settings import Settings


def test_mail_from_may_use_the_test_domain(settings):
    staging_settings = Settings(**dict(settings) | {"mail_from": "support@desk.test"})

    assert staging_settings.mail_from.email == "support@desk.test"
