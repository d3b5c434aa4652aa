shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, base: wedge, veins: looping, stalk: 0.06}
  flower: {cluster: raceme, petals: 5, count: 5, posture: hanging}
  fruit: {type: berry, cluster: raceme, count: 4, details: crown}
species:
  - id: 285
    latin: Gaylussacia baccata
    name: Black huckleberry
    states: AL AR CT DC DE GA IA IL IN KY MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [1, 5], spread: 1.5}
    leaf: {length_in: [1, 2.25], outline: [elliptic, oblong, ovate], ratio: 2.2, tip: [acute, round], color: yellow-green, underside: [green, rusty], autumn: red}
    flower: {color: [red, pink, orange], type: urn, size_in: 0.22}
    fruit: {color: [black, blue], size_in: 0.3}
    bark: {color: dark-gray, twig: brown}
    account:
      look_for: Small, untoothed leaves that glitter with golden resin dots on both sides, and shiny black berries.
      description: This stiff, twiggy shrub forms an even, knee-high to waist-high layer across dry oak ridges and pine barrens, usually mixed with lowbush blueberries. Colonies spread underground and sprout again after light fires.
      size: Mostly 1 to 3 ft tall, at times 5 ft.
      leaves: Alternate, oval and 1 to 2¼ in long, sticky when young, and leaving a yellow smear if pressed on paper. They turn orange to crimson in fall.
      flowers: Slim, five-angled, brick red urns under ¼ in long, in short one-sided clusters in May and June.
      fruit: Nearly ⅓ in wide and usually without any bloom, ripe in July and August. Each holds ten hard, seedlike stones.
      bark: Dark gray to blackish, slightly peeling at the base.
      twigs: Brown and finely hairy, never green or warty, with resin-dotted buds.
      habitat: Acid, sandy or rocky woods and ledges, and sometimes the drier parts of bogs.
    similar:
      Vaccinium pallidum: Twigs are green, the leaves lack resin dots, and the blue berries have many tiny seeds.
      Gaylussacia frondosa: Leaves are whitish and dotted beneath only, and blue fruit dangles on long stalks.
  - id: 286
    latin: Gaylussacia brachycera
    name: Box huckleberry
    states: DE KY MD NC PA TN VA WV
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: mat, height_ft: [0.5, 1.5], spread: 3.5, density: dense}
    leaf: {persistence: evergreen, length_in: [0.5, 1], outline: [elliptic, ovate], ratio: 1.8, margin: [fine, scalloped], tip: [round, acute], veins: faint, color: dark, underside: green, details: [glossy, rolled]}
    flower: {color: [white, pink], type: urn, size_in: 0.22}
    fruit: {color: blue, size_in: 0.4, count: 2, details: [crown, bloom]}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A low, glossy evergreen carpet like dwarf boxwood, but with alternate, finely toothed leaves.
      description: A relict found in isolated patches, chiefly in the central Appalachians and on the Cumberland Plateau. Each patch may be a single plant that has crept outward for many centuries, and one in Pennsylvania covers about eight acres.
      size: From 6 to 18 in tall, in sharply bounded colonies.
      leaves: Thick, oval and ½ to 1 in long, with slightly turned-under edges, often bronzed in winter. They lack the resin dots of other huckleberries.
      flowers: White or pink-streaked urns nearly ¼ in long, in short clusters in April and May.
      fruit: Light blue and up to ½ in wide, with ten small stones that rarely sprout.
      bark: Grayish brown on the short, thin main stems.
      twigs: Green to reddish and sharply three-angled.
      habitat: Dry, acid slopes and sandstone ridges under oak, pine and mountain laurel.
    similar:
      Gaultheria procumbens: Shorter and unbranched, with larger, aromatic leaves and red fruit.
      Vaccinium angustifolium: Thin, narrow, pointed leaves drop in autumn.
  - id: 287
    latin: Gaylussacia dumosa
    name: Dwarf huckleberry
    other_names: [Southern dwarf huckleberry]
    states: AL DC FL GA KY LA MD MS NC PA SC TN VA WV
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [0.4, 2], spread: 1.8, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.75, 1.5], outline: [obovate, oblanceolate], ratio: 2.3, tip: [bristle, round], stalk: 0.03, color: green, underside: [green, hairy], autumn: red, details: glossy}
    flower: {color: [white, pink], type: bell, size_in: 0.25}
    fruit: {color: black, size_in: 0.3, details: [crown, hairy]}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: An ankle-high pineland shrub with blunt, point-tipped leaves, and white bells set among small leafy bracts.
      description: Most of this plant is underground, sending up short stems through the wiregrass after every fire. The taller bog plants of the Northeast that once shared its name are now regarded as a separate species.
      size: Usually 5 to 12 in tall, rarely 2 ft.
      leaves: Alternate, firm and nearly stalkless, ¾ to 1½ in long and widest toward the end, with resin glands beneath. They redden and fall late.
      flowers: Broad, open bells about ¼ in long, white or faintly pink, from March to June.
      fruit: Black, sparsely bristly and about ⅓ in wide, with the bracts still in place as it ripens in summer.
      bark: Gray-brown, on stems thinner than a pencil.
      twigs: Clothed in short, curly hairs mixed with a few glands.
      habitat: Longleaf pine sandhills, flatwoods and dry, open oak and pine woods.
    similar:
      Vaccinium myrsinites: Tiny evergreen leaves crowd green twigs, and the berries are hairless.
      Gaylussacia baccata: Taller, with narrow reddish flowers and no leafy bracts among the fruit.
  - id: 288
    latin: Gaylussacia frondosa
    name: Dangleberry
    other_names: [Blue huckleberry, Blue tangle]
    states: CT DC DE GA MA MD NC NH NJ NY PA RI SC VA
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [2, 6], spread: 1.2}
    leaf: {length_in: [1, 2.5], outline: [elliptic, obovate, oblong], ratio: 1.9, tip: [round, acute, notched], color: blue-green, underside: [pale, hairy], autumn: orange}
    flower: {color: [white, green, pink], type: bell, size_in: 0.17, details: loose}
    fruit: {color: [blue, black], size_in: 0.33, posture: hanging, details: [crown, bloom, stalked]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Pale, blunt, bluish green leaves and powder blue berries swinging on long, threadlike stalks.
      description: An airy, wide-branching huckleberry of the Atlantic Coastal Plain. It takes the damp middle ground between black huckleberry on the dry rises and highbush blueberry in the swamps, and its light foliage marks that zone from a distance.
      size: From 2 to 6 ft tall, in loose colonies.
      leaves: Alternate, thin and untoothed, 1 to 2½ in long, sometimes notched at the tip. The underside is whitish, sometimes downy, and sprinkled with tiny amber resin dots that the top lacks.
      flowers: Greenish white or pinkish, rounded and well under ¼ in long, in sparse drooping clusters from April to June.
      fruit: Blue or sometimes black, about ⅓ in wide and ten-stoned, on a stalk up to 1 in long, ripening in middle to late summer.
      bark: Smooth and grayish brown on slender trunks.
      twigs: Hairless and reddish, often with a waxy film.
      habitat: Moist sandy woods, pine barrens lowlands, swamp borders and pocosin edges.
    similar:
      Gaylussacia baccata: Yellower leaves are resin-dotted on both sides, and the black fruit is short-stalked.
      Vaccinium stamineum: Leaves have no resin dots, and stamens jut from its wide-open flowers.
  - id: 289
    latin: Gaylussacia ursina
    name: Bear huckleberry
    other_names: [Buckberry]
    states: GA NC SC TN
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [2, 6], spread: 1.4, density: sparse}
    leaf: {length_in: [1.5, 4], outline: [elliptic, ovate, obovate], ratio: 2.3, tip: [acute, taper], color: green, underside: [green, hairy], autumn: red}
    flower: {color: [green, white, red], type: bell, size_in: 0.19, details: loose}
    fruit: {color: [black, red], size_in: 0.4, posture: hanging, details: [crown, stalked]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Waist-high sweeps of thin, pointed, plain green leaves with glossy black berries, in the far southern Blue Ridge.
      description: Although it grows almost nowhere but the mountains southwest of Asheville, this huckleberry covers whole slopes there. Its leaves are larger and softer than those of its relatives, and black bears feed in the patches in late summer.
      size: Generally 2 to 4 ft tall, sometimes 6 ft.
      leaves: Alternate, untoothed and 1½ to 4 in long, downy along the veins, with minute resin dots on the lower side only.
      flowers: Small, roundish bells, greenish white to dull red, hanging in few-flowered clusters in May and June.
      fruit: Up to ½ in wide, passing through red to shining black between July and September.
      bark: Gray-brown and fairly smooth on the spindly stems.
      twigs: Spreading and reddish brown, with fine rusty hair when new.
      habitat: Acid oak and pine forests on mountain slopes, often with mountain laurel.
    similar:
      Gaylussacia baccata: Smaller, firmer leaves sparkle with resin above as well as below.
      Vaccinium erythrocarpum: Leaves are finely toothed, and the berries hang singly.
