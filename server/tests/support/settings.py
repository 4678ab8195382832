from leavebook.config import Settings


def build_settings(environment, **overrides):
    return Settings(**{name.lower(): value for name, value in environment.items()} | overrides)
