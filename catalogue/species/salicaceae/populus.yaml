shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: looping, autumn: yellow}
  flower: {type: catkin, posture: hanging, details: bare-twig}
  fruit: {type: fluffy-catkin, color: [white, green, tan], posture: hanging}
species:
  - id: 877
    latin: Populus angustifolia
    name: Narrowleaf cottonwood
    other_names: [Mountain cottonwood, Willow-leaved poplar]
    states: AZ CA CO ID MT NE NM NV OR SD TX UT WY
    frequency: common
    plant: {habit: tree, form: columnar, height_ft: [30, 70], spread: 0.48}
    leaf: {length_in: [2, 5], outline: [lance, ovate], ratio: 3.7, margin: [fine, scalloped], tip: [acute, taper], base: wedge, stalk: 0.14, color: yellow-green, underside: [green, pale], scent: faint}
    flower: {color: [red, yellow-green], size_in: 2.2}
    fruit: {size_in: 3}
    bark: {type: furrowed, color: gray-brown, twig: tan}
    account:
      look_for: A mountain streamside tree with willowlike leaves but sticky, sweet-smelling, many-scaled buds.
      description: The cottonwood of Rocky Mountain canyons, taking over from the broad-leaved kinds as rivers climb out of the plains. Its rising branches form a slim crown, and it suckers into ribbons of trees that turn deep gold in late September. Where it meets plains cottonwood, hybrids with in-between leaves are common.
      size: Usually 30 to 50 ft tall, sometimes 70 ft, with a trunk 1 to 2 ft thick.
      leaves: Alternate, 2 to 5 in long and mostly under 1 in wide, finely toothed and only a little paler beneath. The short stalk is round or only partly flattened.
      flowers: Drooping catkins 1½ to 3 in long in April and May, red on male trees and greenish on female ones.
      fruit: Strings of two-parted capsules about 3 in long, shedding cotton in June and July.
      bark: Smooth and pale above, gray-brown and shallowly furrowed below.
      twigs: Slender and orange-tan, bleaching to ivory by the third year.
      habitat: Gravelly stream banks and valley floors, mostly at 5,000 to 9,000 ft, often with blue spruce, alder and water birch alongside.
    similar:
      Salix amygdaloides: Leaves are whitish beneath, and each dry bud has a single scale.
      Populus trichocarpa: Leaves are much broader, long-stalked and silvery beneath.
  - id: 878
    latin: Populus balsamifera
    name: Balsam poplar
    other_names: [Tacamahac, Balm-of-Gilead, Bam]
    synonyms: [Populus tacamahaca, Populus candicans]
    states: CO CT IA ID IL IN MA ME MI MN MT ND NH NY OH OR PA RI SD VT WI WV WY
    frequency: common
    plant: {habit: tree, form: columnar, height_ft: [40, 100], spread: 0.42}
    leaf: {length_in: [2.5, 6], outline: [ovate, lance], ratio: 1.7, margin: [fine, scalloped], tip: [taper, acute], base: round, stalk: 0.38, color: dark, underside: [pale, rusty], scent: faint, details: glossy}
    flower: {color: [red, yellow-green], size_in: 3.2}
    fruit: {size_in: 4.8}
    bark: {type: furrowed, color: gray, twig: red-brown}
    account:
      look_for: Dark, pointed, egg-shaped leaves with rust-stained pale undersides, and long, gummy, fragrant buds.
      description: The northernmost hardwood in America, ranging to the Arctic slope of Alaska and reaching its southern limit in the border states and the Rockies. On warm spring days the balsam scent of its opening buds drifts far downwind. It suckers into groves of straight, narrow trees, whose crowns have a bronze glint when the wind lifts the leaves.
      size: Usually 40 to 70 ft tall, occasionally 100 ft, with a trunk 1 to 2 ft thick.
      leaves: Alternate, 2½ to 6 in long, with small, rounded teeth and a round stalk. They are shiny above and whitish beneath, streaked with coppery resin.
      flowers: Hanging catkins 3 to 4 in long in April or May, before the leaves, the male ones reddish.
      fruit: Egg-shaped capsules crowded on a string 4 to 6 in long, each splitting in two to free its cotton in early summer.
      bark: Smooth and greenish gray when young, later dark gray with flat-topped ridges.
      twigs: Shiny red-brown, with a sharp end bud up to 1 in long coated in amber gum.
      habitat: River flats, lake shores, swamp edges and damp roadsides.
    similar:
      Populus tremuloides: Leaves are small and round, on flattened stalks, and the buds are not fragrant.
      Populus deltoides: Leaves are triangular, coarsely toothed and green beneath.
      Populus trichocarpa: Nearly identical, but its rounder capsules split in three.
  - id: 879
    latin: Populus deltoides
    name: Eastern cottonwood
    other_names: [Plains cottonwood, Rio Grande cottonwood, Cottonwood, Necklace poplar, Alamo]
    synonyms: [Populus sargentii, Populus wislizeni, Populus monilifera]
    states: AL AR AZ CO CT DC DE FL GA IA IL IN KS KY LA MA MD MI MN MO MS MT NC ND NE NH NJ NM NY OH OK PA RI SC SD TN TX UT VA VT WI WV WY
    frequency: common
    plant: {habit: tree, form: vase, height_ft: [50, 130], spread: 0.8, details: massive}
    leaf: {length_in: [2.5, 6], outline: [triangle, heart], ratio: 1.05, margin: [coarse, scalloped, toothed], tip: [taper, acute], base: flat, stalk: 0.75, color: green, underside: green, details: glossy}
    flower: {color: [red, yellow-green], size_in: 3.2}
    fruit: {size_in: 7}
    bark: {type: furrowed, color: gray, twig: yellow, relief: coarse}
    account:
      look_for: Shiny triangular leaves clattering on flat stalks, above a huge, deeply furrowed gray trunk.
      description: One of the fastest-growing trees in the country, able to add 5 ft a year on fresh river silt. On the Great Plains it is often the only large tree for miles, and it marked water and shade for every traveler. Plains and Rio Grande trees are shorter and broader, with smaller leaves that have fewer teeth.
      size: Usually 50 to 100 ft tall, reaching 130 ft along the Mississippi, with a trunk 3 to 6 ft thick.
      leaves: Alternate, 2½ to 6 in long and about as wide, straight across the base, with rounded, slightly hooked teeth. Most have tiny glands where the blade meets the stalk.
      flowers: Catkins 2 to 4 in long from March to May, thick and crimson on male trees, slim and green on female ones.
      fruit: Necklaces of green capsules 6 to 10 in long that burst in late spring and fill the air with cotton.
      bark: Yellowish and smooth on saplings, soon ash gray with thick ridges.
      twigs: Stout, yellowish and often angled, with sticky, pointed buds about ¾ in long.
      habitat: Riverbanks, sandbars, floodplains, lake dunes and ditches.
    similar:
      Populus fremontii: A tree of the far Southwest whose leaves never have glands and whose capsules are very short-stalked.
      Populus heterophylla: Leaves are blunt and finely toothed, on round stalks.
      Populus grandidentata: Leaves are oval with a few big teeth, and the upper bark is smooth and olive.
  - id: 880
    latin: Populus fremontii
    name: Fremont cottonwood
    other_names: [Western cottonwood, Alamo, Arizona cottonwood]
    synonyms: [Populus arizonica]
    states: AZ CA CO NM NV TX UT
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [40, 100], spread: 0.95, details: massive}
    leaf: {length_in: [1.5, 4], outline: [triangle, heart], ratio: 0.92, margin: [scalloped, coarse, toothed], tip: [acute, taper], base: flat, stalk: 0.7, color: yellow-green, underside: green, details: glossy}
    flower: {color: [yellow-green, red], size_in: 2.8}
    fruit: {size_in: 4.5}
    bark: {type: furrowed, color: light-gray, twig: tan, relief: coarse}
    account:
      look_for: A broad, bright green crown over a desert river, with fluttering, triangular, scallop-edged leaves.
      description: The great shade tree of the low Southwest and California's Central Valley, where its open, often flat-topped crown marks water from a long way off. With Goodding's willow it forms riverside forests that hold some of the densest populations of nesting birds in the country. Its seeds sprout only on mud left bare by spring floods, so groves below dams grow old without young.
      size: Usually 40 to 70 ft tall, sometimes 100 ft, with a short trunk 2 to 5 ft thick.
      leaves: Alternate, 1½ to 4 in long and about as wide, glossy and straight or heart-shaped at the base, with a smooth-edged point, yellowish veins and a flattened stalk. They turn gold from October to December.
      flowers: Dangling catkins 2 to 4 in long from February to April, the sexes on separate trees.
      fruit: Round or egg-shaped capsules like green beads, each ¼ to nearly ½ in long, on strings of 4 to 5 in. They split to release drifts of cotton in spring.
      bark: Whitish and smooth on limbs, thick and deeply furrowed on the trunk.
      twigs: Yellowish tan and sometimes downy, ending in a long, resinous bud.
      habitat: Rivers, springs, washes and irrigation ditches, mostly below 6,500 ft.
    similar:
      Populus deltoides: Replaces it from the Rio Grande and upper Colorado basins eastward, and has longer-stalked capsules.
      Populus trichocarpa: Leaves are egg-shaped, finely toothed and whitish beneath.
  - id: 881
    latin: Populus grandidentata
    name: Bigtooth aspen
    other_names: [Largetooth aspen, Popple]
    states: CT DC DE IA IL IN KY MA MD ME MI MN MO NC ND NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.45, bare_trunk: 0.45}
    leaf: {length_in: [2, 4.5], outline: [ovate, round], ratio: 1.25, margin: [coarse, scalloped], tip: acute, base: round, stalk: 0.7, color: green, underside: [pale, green, white-felt]}
    flower: {color: [gray, tan, red], size_in: 2.6}
    fruit: {size_in: 4.5}
    bark: {type: lenticelled, color: gray, inner: dark-gray, twig: gray-brown, details: scars}
    account:
      look_for: Rounded leaves edged with a few large, blunt teeth, trembling on flat stalks above an olive-gray trunk.
      description: A quick, short-lived pioneer that springs up from its roots after fire or logging, on drier ground than quaking aspen prefers. It leafs out a week or two later than that tree, and its new foliage is so white with down that whole groves show silver on a May hillside. Ruffed grouse feed on the buds in winter.
      size: Usually 40 to 65 ft tall, at most 100 ft, with a straight trunk 1 to 2 ft thick.
      leaves: Alternate, 2 to 4½ in long, with about 5 to 12 teeth on a side, and hairless by summer. Root sprouts bear far larger, finely toothed leaves that stay felted beneath. Fall color is gold to orange.
      flowers: Silky gray catkins 2 to 3 in long, hanging from bare twigs in April.
      fruit: Slim green capsules on catkins of 3 to 6 in, shedding fluff as the leaves expand.
      bark: Smooth and olive-tan to gray with diamond-shaped pores, dark and ridged at the base of older trees.
      twigs: Fairly stout, with dusty gray, downy buds that angle outward.
      habitat: Sandy or rocky uplands, old burns, clearings and road cuts.
    similar:
      Populus tremuloides: Leaves have many fine teeth, the buds are glossy, and the bark is whiter.
      Populus deltoides: Leaves are triangular and shiny, and the long buds are sticky.
  - id: 882
    latin: Populus heterophylla
    name: Swamp cottonwood
    other_names: [Swamp poplar, Downy poplar]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD MI MO MS NC NJ NY OH PA RI SC TN VA
    frequency: scarce
    plant: {habit: tree, form: oval, height_ft: [40, 100], spread: 0.42, bare_trunk: 0.45, density: sparse}
    leaf: {length_in: [4, 8], outline: [heart, ovate], ratio: 1.25, margin: [fine, scalloped], tip: [round, acute], base: heart, stalk: 0.55, color: dark, underside: [pale, hairy]}
    flower: {color: [red, yellow-green], size_in: 2.5}
    fruit: {size_in: 5}
    bark: {type: furrowed, color: gray-brown, twig: brown, relief: coarse}
    account:
      look_for: Large, blunt, heart-shaped leaves on round stalks, with a patch of wool at the base of the midrib.
      description: A poplar of ground too wet for eastern cottonwood, growing among cypress and tupelo in the South and in a few woodland ponds as far north as Michigan and southern New England. It is seldom plentiful, and a stand is often a single suckering clone. The crown is high and narrow, with a few thick branches.
      size: Usually 40 to 80 ft tall, rarely 100 ft, with a trunk up to 3 ft thick.
      leaves: Alternate, 4 to 8 in long, with fine, incurved teeth and basal lobes that may overlap. They unfold covered in white felt and become dark green and nearly smooth.
      flowers: Catkins 2 to 3 in long from March to May, the male stout and reddish, the female sparse.
      fruit: Long-stalked capsules spaced along a string of 4 to 6 in, releasing cottony seeds in late spring.
      bark: Gray-brown, in long, narrow ridges that may loosen at the ends.
      twigs: Stout and dull brown, with orange pith and short, barely sticky buds.
      habitat: Sloughs, river swamps and seasonally flooded hollows on heavy clay.
    similar:
      Populus deltoides: Leaves are triangular and long-pointed, on flattened stalks.
      Tilia americana: Leaves are lopsided at the base, sharply toothed and pointed.
      Nyssa aquatica: Leaves are pointed and have few teeth or none.
  - id: 883
    latin: Populus tremuloides
    name: Quaking aspen
    other_names: [Trembling aspen, Aspen, Popple, Quakie]
    states: AZ CA CO CT DE IA ID IL IN KY MA MD ME MI MN MO MT NC ND NE NH NJ NM NV NY OH OR PA RI SD TX UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: tree, form: columnar, height_ft: [20, 115], spread: 0.38, bare_trunk: 0.45}
    leaf: {length_in: [1, 3], outline: [round, ovate, heart], ratio: 1.05, margin: [fine, scalloped, entire], tip: [acute, taper], base: round, stalk: 0.9, color: green, underside: [pale, green]}
    flower: {color: [gray, red, yellow-green], size_in: 2}
    fruit: {size_in: 3.5}
    bark: {type: smooth, color: white, inner: dark-gray, twig: red-brown, details: scars}
    account:
      look_for: Small round leaves that shiver in the least breeze, on smooth white trunks marked with black scars.
      description: The most widely distributed tree in North America. A grove is usually one plant, its trunks rising from shared roots, so that each patch on a mountainside turns gold on its own schedule. One such clone in Utah covers more than 100 acres. It sprouts thickly after fire and is a favorite of beaver and elk.
      size: Usually 20 to 60 ft tall, exceptionally 115 ft, with a trunk up to 2 or 3 ft thick.
      leaves: Alternate, 1 to 3 in long and as wide, with a short point and many small, rounded teeth. The long stalk is flattened at right angles to the blade, which makes it tremble.
      flowers: Furry gray catkins 1 to 3 in long, from March to May, well before the leaves.
      fruit: Narrow green capsules on strings up to 4 in long, shedding tiny cottony seeds in late spring.
      bark: Cream to greenish white and powdery, never peeling, becoming dark and furrowed at the base.
      twigs: Slender and glossy red-brown, with shiny, pointed buds.
      habitat: Burns, clearings and old fields in the North; moist slopes and meadow edges up to 11,500 ft in the West.
    similar:
      Betula papyrifera: Bark peels in papery strips, and the leaves are double-toothed on short, round stalks.
      Populus grandidentata: Leaves have a few large teeth, and the buds are gray and downy.
      Populus balsamifera: Leaves are longer and rust-stained beneath, and the big buds are gummy.
  - id: 884
    latin: Populus trichocarpa
    name: Black cottonwood
    other_names: [Western balsam poplar, California poplar]
    synonyms: [Populus balsamifera subsp. trichocarpa]
    states: CA ID MT ND NV OR UT WA WY
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [50, 160], spread: 0.48, bare_trunk: 0.35, details: massive}
    leaf: {length_in: [2.5, 6], outline: [ovate, triangle, lance, heart], ratio: 1.55, margin: [fine, scalloped], tip: [taper, acute], base: round, stalk: 0.42, color: dark, underside: [pale, rusty], scent: faint, details: glossy}
    flower: {color: [red, yellow-green], size_in: 2.4}
    fruit: {size_in: 5}
    bark: {type: furrowed, color: gray, twig: red-brown, relief: coarse}
    account:
      look_for: A towering riverside tree with two-toned leaves, dark green above and silvery with rusty streaks below.
      description: The tallest broadleaf tree of the West, lining rivers from the northern Rockies to the Pacific. Its buds scent whole valleys with balsam in spring, and its cotton drifts like snow in June. Bald eagles and herons nest in the high forks. It was the first tree to have its genome sequenced.
      size: Usually 50 to 120 ft tall, reaching 160 ft west of the Cascades, with a trunk 3 to 6 ft thick.
      leaves: Alternate, 2½ to 6 in long, thick, egg-shaped and finely toothed, on round stalks. Those on sprouts may be twice as large.
      flowers: Catkins 1½ to 3 in long from March to May, the red male ones soon littering the ground.
      fruit: Round, often hairy capsules that split in three, on strings 3 to 7 in long.
      bark: Smooth and yellowish gray in youth, then gray with deep, sharp furrows.
      twigs: Orange-brown to gray, with long, pointed buds full of sticky resin.
      habitat: Floodplains, gravel bars, lake shores and moist canyons, up to about 9,000 ft in California.
    similar:
      Populus balsamifera: Grows mostly east of the Continental Divide, with hairless capsules that split in two.
      Populus fremontii: Leaves are broadly triangular, coarsely scalloped and green on both sides.
      Populus angustifolia: Leaves are willowlike and short-stalked.
