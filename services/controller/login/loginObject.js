/** A controller requires a login when it has this object, with this Object_Name. */
export const LOGIN_OBJECT_REF = 'characterstring-value:4194300';
export const LOGIN_OBJECT_NAME = 'plenum.login';
