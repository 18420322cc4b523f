#!/usr/bin/env bash
# Runs Schemathesis against the running dev server, once for each role. See docs/testing.md.
set -euo pipefail

origin=http://127.0.0.1:$((8080 + ${DEV_PORT_OFFSET:-0}))
options=(
  --checks not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance
  --seed 1 --max-examples 30 --max-redirects 0 --generation-database none --warnings off
  # These would end the session that the other operations need.
  --exclude-operation-id sign_out --exclude-operation-id delete_account
  "$@"
)

create_session_header() {
  curl --fail --silent --show-error "$origin/dev/sessions" \
    --data "{\"email\": \"$1\", \"role\": \"$2\"}" |
    node --print "'Authorization: Bearer ' + JSON.parse(fs.readFileSync(0)).token"
}

run_schemathesis() {
  schemathesis run "$origin/openapi.json" "${options[@]}" "$@" || exit_code=1
}

# Schemathesis writes its cache to the working directory.
cd "$(mktemp -d)"
exit_code=0
customer_header=$(create_session_header orders@example.com customer)
operator_header=$(create_session_header fuzz@example.com operator)
run_schemathesis
run_schemathesis --header "$customer_header" --exclude-path-regex '^/operator/'
run_schemathesis --header "$operator_header" --include-path-regex '^/(operator|media)/'
exit "$exit_code"
