/**
 * An essay of over 2,000 words. Each block names the toolbar button that makes
 * it. In the text, braces mark a format: {Bold|these words}.
 */
export const ESSAY: [button: string | null, ...lines: string[]][] = [
  ['Heading 1', 'A year on the allotment'],
  [
    null,
    'We were given plot nineteen on a wet Saturday in February, after three years on the waiting list. The secretary walked us down the cinder path, pointed at a rectangle of brambles with a bath in the middle of it, and said that it had been {Bold|very productive once}. Then she handed over a key on a loop of orange twine and went back to her car. We stood there for a while in the rain, not saying much, and I remember thinking that it was both far larger and far smaller than I had pictured. It was too large to dig and too small to hold everything that I had already ordered from the seed catalogue.',
    'These notes are for whoever has the plot after us, and for me next spring, when I will have forgotten all of it. They are not advice so much as a record of what happened. Where something worked I have tried to say why, and where it failed I have tried {Italic|not} to blame the weather, although the weather was often to blame. The measurements are paced rather than taped, and the dates come from the backs of seed packets, so allow a week either way.',
  ],
  ['Heading 2', 'Clearing the ground'],
  [
    null,
    'The brambles took five weekends. We began by cutting them to knee height with shears, which felt like progress and left a field of spikes. The real work is in the crowns, knuckled lumps about the size of a fist that sit just under the surface and send out new canes from any piece you leave behind. A mattock gets them out in three or four swings. A spade does not get them out at all, and we have the bent spade to prove it. Under the brambles we found two carpets, a window, eleven bottles, most of a bicycle and a perfectly good rhubarb plant, which had been living in the dark for a decade and looked rather well on it.',
    'The soil is a heavy grey clay with a hand of darker loam on top. In March it sticks to your boots until you are walking on stilts, and in July it cracks wide enough to lose a pencil in. There are about nine days in between when it is a pleasure. We dug the first two beds properly, turning every spit and picking out the couch grass by hand, and then we lost heart and covered the rest with cardboard and manure. By autumn nobody could have told which beds were dug and which were not, so {Underline|do not bother digging}.',
  ],
  ['Quote', 'You never finish a plot. You only go home for your tea.'],
  [
    null,
    'That was our neighbour on plot twenty, who has been here since the site was a brickfield and who grows onions the size of turnips without appearing to do anything. He arrives at seven, looks at his rows for a long time, moves one cane, and leaves. It took me most of the year to see that the looking is the work. He notices the first blackfly when there are six of them, and rubs them off with his thumb. I notice them when the beans have turned black, and spend an evening reading about soap.',
  ],
  ['Heading 3', 'Tools that earned their place'],
  [
    'Bullet list',
    'A mattock with a hickory handle, for roots, trenches and bad moods.',
    'A Dutch hoe, kept sharp with a file and used on dry mornings, before the weeds are big enough to see from the path.',
    'Two watering cans, because one pulls you sideways and the tap is ninety paces away.',
    'A scaffold plank to stand on, which doubles as a ruler, a bench and a bridge.',
  ],
  ['Heading 2', 'Spring'],
  [
    null,
    'I sowed everything too early. The packets say March, and the first warm afternoon says March very loudly, but the plot lies at the bottom of a slope and the cold runs down to it like water. We had frost on the ninth of May. The courgettes that I had nursed on the kitchen windowsill for six weeks turned to wet string overnight, and the replacements, pushed straight into the ground at the end of the month, were cropping by the middle of July. The lesson is that {Bold|late seed catches up} and early seed mostly dies, and I expect to ignore it again.',
    'Broad beans were the exception. They came up through sleet, fat and blue and entirely unbothered, and for several weeks they were the only evidence that anyone rented the place. Potatoes went in at Easter, five rows, in trenches lined with grass cuttings. We planted the {Strikethrough|maincrop} earlies nearest the path and forgot to label them, so that every meal until September was a small surprise. The peas were eaten by mice, sown again, eaten by pigeons, sown again under netting, and finally eaten by us, standing up, before any of them reached a saucepan.',
    'It was in April that we built the compost bays, out of pallets from behind the tile warehouse. Three is the right number: one filling, one rotting and one being used. We made them a metre square because the book said so, and they would be better half as big again. A slow worm moved into the middle bay within a fortnight and has had to be consulted about every turning since. If you lift the old carpet gently on a sunny morning you will see her, coiled like a bronze bootlace, and you should put it back just as it was.',
  ],
  ['Heading 3', 'How to plant leeks'],
  [
    'Numbered list',
    'Wait until the seedlings are as thick as a pencil, which is later than you want it to be.',
    'Make holes with a broken spade handle, a hand deep and a boot apart.',
    'Drop one plant into each hole, and resist the urge to firm it in.',
    'Fill the holes with water, cover the row with fine mesh, and walk away until November.',
  ],
  ['Heading 2', 'Summer'],
  [
    null,
    'It did not rain between the second week of June and the first week of August. The tap ran at a dribble whenever more than two people used it, so there was a queue every evening, and the queue turned out to be where the business of the site is done. I learned there who has spare cabbages, who takes more than their share of the wood chip, and which end of the lane floods. I also learned to water less often and for longer. A sprinkle every night brings the roots up to the surface, where they cook. Two full cans on a square yard once a week sends them down into the clay, which stays cool and damp long after the top has turned to biscuit.',
    'The bath came into its own that month. We dragged it under the shed gutter, blocked the plughole with a cork and a bicycle tube, and had it full after a single thunderstorm. Put a plank in it, sloping from the rim to the bottom, so that anything which falls in can climb out. We did not think of this until we had found a drowned blackbird, and I still feel badly about it. By August there were water boatmen in there, and something with a great many legs, and a frog that looked at us as though we had not knocked.',
    'Then everything came at once. Nobody can prepare you for {Italic|four courgette plants}. We ate them fried, grilled, grated, stuffed and hidden in cake; we left them on doorsteps and ran. The runner beans climbed their poles, went over the top and came down the other side. The tomatoes, on the other hand, stood green and sullen until the blight arrived, and then collapsed in three days with a smell like a damp cellar. Outdoor tomatoes on this site are a lottery, and the older hands do not buy tickets. If you must try, grow the small ones, against the south side of the shed, and take off the lower leaves.',
    'The best evenings were the ones when there was nothing urgent to do. We would go down after supper meaning to pick a lettuce, and still be there when the bats came out, sitting on the plank with our backs against the warm boards. You can hear the railway from there, and the bell practice on Tuesdays, and a surprising amount of other people talking to their vegetables. I had thought of the plot as a way of getting food. As a way of getting food it is ridiculous: I once worked out that each carrot had cost about as much as a bus fare. It is a very cheap way of getting evenings.',
  ],
  ['Heading 2', 'Autumn and winter'],
  [
    null,
    'We lifted the last potatoes on a bright, blowy day at the end of September, and left them on the ground for the afternoon so that their skins could set. About one in five had been tunnelled by slugs. Use those first, and store the rest in paper sacks, never plastic, somewhere dark that does not freeze. The squashes cured on the shed roof and then came indoors to sit along the bookshelves, where they lasted until March and were much admired. The onions we plaited, badly, and hung in the stairwell, and one of them fell on a visitor.',
    'Winter is the time for putting things right. The paths that seemed generous in February had vanished under foliage by midsummer, so we widened them all to take a wheelbarrow and lost nothing by it. We moved the gooseberry away from the gate, where it had been taking a toll of blood from everyone who passed. We felted the shed roof, in a wind, which I do not recommend. And we planted two apple trees on dwarfing stock at the north end, a cooker and an eater, knowing quite well that we may not be here when they bear properly. Somebody planted the rhubarb for us, after all.',
    'The annual meeting is held in November, in the back room of the Methodist hall, and you should go at least once. Twenty people in coats discuss the height of sheds for an hour and a half, with a passion that would do credit to a revolution. Then the urn is switched on, the cups for the best kept plot are handed to the same two men as last year, and everybody swaps seeds out of old envelopes. Our best beans came from that table, from a woman who could not remember what they were called.',
    'There is more to eat in January than I expected. The leeks stand through anything, and the parsnips really are sweeter after a frost, though you need a crowbar to get them out of it. Kale goes on and on. The sprouts blew open like little roses because I had not trodden the ground hard enough, but they tasted the same. On the shortest day I went down alone at three in the afternoon, with the light already going, and found the garlic up: two rows of green points, {Underline|exactly where I had put them}. I cannot explain why that should have been so astonishing.',
  ],
  ['Heading 3', 'Before next spring'],
  [
    'Checkbox',
    'Pay the rent at the hut by the end of January, in cash, in an envelope.',
    'Order half as much seed as seems necessary, and only one kind of courgette.',
    'Mend the netting where the fox went through it.',
    'Return the long ladder to plot twenty, with a jar of the chutney.',
  ],
  [
    null,
    'If you are reading this because the plot is now yours, the key sticks unless you lift the gate a little as you turn it. The tap is shut off from November until the clocks change. The asparagus in the far corner is two years old and must not be cut until it is three, however hungry you are, and the patch of nettles behind the shed is there on purpose, or at least that is what we have always told the committee. Everything else you should change as you see fit. You will make a different set of mistakes from ours, and by this time next year you will be {Bold|unreasonably fond} of every one of them.',
  ],
];
