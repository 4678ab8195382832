"""`python -m dev.fake_google`: serves fake Google and its SMTP sink."""

import argparse

import uvicorn

from dev.fake_google.app import create_fake_google_app
from dev.fake_google.state import GoogleState

parser = argparse.ArgumentParser(description=__doc__)
parser.add_argument("--host", default="127.0.0.1")
parser.add_argument("--port", type=int, required=True)
parser.add_argument("--smtp-port", type=int, required=True)
arguments = parser.parse_args()

app = create_fake_google_app(GoogleState(), smtp_port=arguments.smtp_port)
uvicorn.run(
    app, host=arguments.host, port=arguments.port, log_level="warning", timeout_keep_alive=60
)
