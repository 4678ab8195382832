from uuid import uuid4

from dev.sign_in import sign_in


def build_body(**values):
    return {
        "requestId": str(uuid4()),
        "startDate": "2027-06-07",
        "endDate": "2027-06-11",
        "type": "Annual",
        **values,
    }


def get_error(response):
    return response.status_code, response.json().get("code")


class ApiUser:
    """A signed-in user who calls the routes of one workbook."""

    def __init__(self, api, name, workbook_id=None, decision="allow"):
        self.api = api
        self.workbook_id = workbook_id
        self.session = sign_in(api, f"{name}@acme.example", decision)
        self.headers = {"Authorization": f"Bearer {self.session['accessToken']}"}

    def create_workbook(self, **values):
        return self.api.post("/workbooks", json={"title": "Acme", **values}, headers=self.headers)

    def connect_workbook(self, url_or_id):
        return self.api.post(
            "/workbooks/connect", json={"urlOrId": url_or_id}, headers=self.headers
        )

    def get(self, path, headers=None, **parameters):
        url = f"/workbooks/{self.workbook_id}{path}"
        return self.api.get(url, headers=self.headers | (headers or {}), params=parameters)

    def post(self, path, **options):
        return self.api.post(
            f"/workbooks/{self.workbook_id}{path}", headers=self.headers, **options
        )

    def refresh_snapshot(self):
        return self.get("/snapshot", {"Cache-Control": "no-cache"})

    def revalidate_snapshot(self, earlier_response):
        return self.get("/snapshot", {"If-None-Match": earlier_response.headers["ETag"]})

    def get_snapshot(self):
        return self.refresh_snapshot().raise_for_status().json()

    def list_requests(self):
        return self.get_snapshot()["requests"]

    def list_diagnostics(self):
        return [
            (item["code"], f"{item['tab']}!{item['cell']}")
            for item in self.get_snapshot()["diagnostics"]
        ]

    def submit_request(self, **values):
        return self.post("/requests", json=build_body(**values))

    def cancel_request(self, request):
        return self.post(f"/requests/{request['requestId']}/cancel", json=request)

    def notify_approver(self, request):
        return self.post(f"/requests/{request['requestId']}/notify")

    def sign_out(self):
        return self.api.post("/auth/signout", headers=self.headers)

    def refresh_session(self):
        return self.api.post("/auth/refresh", json=self.session)
