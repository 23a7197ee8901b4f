use std::net::{IpAddr, Ipv6Addr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;

const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

/// The client's IPv4 address or IPv6 /64 prefix, as the subject of a rate limit.
///
/// Each trusted proxy appends one entry to `X-Forwarded-For`. Entries to the left of those come from
/// the client and are ignored.
pub fn get_client_network(request: &HttpRequest, trusted_proxy_count: usize) -> String {
    let forwarded_entries: Vec<&str> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.to_str().unwrap_or_default().split(','))
        .collect();
    let forwarded_address = trusted_proxy_count
        .checked_sub(1)
        .and_then(|index| forwarded_entries.iter().nth_back(index))
        .and_then(|entry| entry.trim().parse::<IpAddr>().ok());

    let address = forwarded_address.or(request.peer_addr().map(|peer| peer.ip()));
    match address.map(|address| address.to_canonical()) {
        Some(IpAddr::V4(address)) => address.to_string(),
        Some(IpAddr::V6(address)) => {
            Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).to_string()
        }
        None => String::new(),
    }
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn build_request(forwarded_for: &str) -> HttpRequest {
        TestRequest::default()
            .peer_addr("192.0.2.1:4000".parse().unwrap())
            .insert_header((X_FORWARDED_FOR, forwarded_for))
            .to_http_request()
    }

    #[test]
    fn the_header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(
            get_client_network(&build_request("203.0.113.7"), 0),
            "192.0.2.1"
        );
    }

    #[test]
    fn an_entry_that_the_client_prepends_is_ignored() {
        let request = build_request("198.51.100.9, 203.0.113.7");
        assert_eq!(get_client_network(&request, 1), "203.0.113.7");
    }

    #[test]
    fn an_ipv6_address_counts_as_its_prefix() {
        let request = build_request("2001:db8:1:2:3:4:5:6");
        assert_eq!(get_client_network(&request, 1), "2001:db8:1:2::");
    }
}
