"""`python -m dev`: prepares MySQL and Redis, then prints the server's environment."""

import argparse

from dev.environment import REDIS_DATABASES_BY_PROFILE, build_environment
from dev.storage import prepare_storage

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--api-url", required=True)
parser.add_argument("--google-url", required=True)
parser.add_argument("--smtp-port", required=True, type=int)
parser.add_argument("--profile", choices=REDIS_DATABASES_BY_PROFILE)
parser.add_argument("--skip-migrations", action="store_true")
arguments = vars(parser.parse_args())

prepare_storage(arguments["profile"], skip_migrations=arguments.pop("skip_migrations"))
for name, value in build_environment(**arguments).items():
    print(f"{name}={value}")
