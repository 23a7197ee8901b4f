DROP TABLE rate_limits, oidc_grants, oidc_requests, identities, one_time_codes, sessions, users;
