use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: u128 = u128::MAX << 64;

/// The address under which a client is rate limited.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let forwarded =
            find_forwarded_address(&parts.headers, state.config.auth.trusted_proxy_count);
        Ok(Self(mask_address(forwarded.unwrap_or(peer.ip()))))
    }
}

/// Each proxy appends its peer, so entries left of the trusted ones are the client's own text.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some proxies append the port.
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

fn mask_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_NETWORK_MASK).into(),
        address => address,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(header: &str, trusted_proxy_count: usize) -> Option<String> {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", header.parse().unwrap());
        find_forwarded_address(&headers, trusted_proxy_count).map(|address| address.to_string())
    }

    #[test]
    fn ignores_header_without_trusted_proxy() {
        assert_eq!(find_address("192.0.2.1", 0), None);
    }

    #[test]
    fn selects_entry_of_outermost_trusted_proxy() {
        let header = "192.0.2.1, 192.0.2.2:4711, 192.0.2.3";
        assert_eq!(find_address(header, 2).unwrap(), "192.0.2.2");
    }

    #[test]
    fn masks_ipv6_address_to_network() {
        let address = mask_address("2001:db8:1:2:3:4:5:6".parse().unwrap());
        assert_eq!(address.to_string(), "2001:db8:1:2::");
    }

    #[test]
    fn keeps_ipv4_mapped_address_distinct() {
        let address = mask_address("::ffff:192.0.2.1".parse().unwrap());
        assert_eq!(address.to_string(), "192.0.2.1");
    }
}
