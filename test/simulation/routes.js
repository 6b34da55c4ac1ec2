/** A bridge on which one type of message is slow. */
export const delaying = (type, ms) => message => [
  message.type === type ? ms : 5,
];

/** A bridge that loses the first message of a type. */
export const losingFirst = type => {
  let isFirst = true;
  return message => {
    const isLost = isFirst && message.type === type;
    isFirst &&= !isLost;
    return isLost ? [] : [5];
  };
};
