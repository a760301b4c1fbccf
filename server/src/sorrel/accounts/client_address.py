"""The subject of the rate limits that apply per client."""

import ipaddress

from sorrel.context import Context


def hash_client(context: Context, client_address: str) -> str:
    return context.keyring.hash_client_address(get_client_network(client_address)).hex()


def get_client_network(client_address: str) -> str:
    """Group IPv6 addresses by /64, since one subscriber controls a whole such network."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
