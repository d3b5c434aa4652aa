shared:
  leaf: {type: simple, arrangement: alternate, veins: looping, base: wedge}
  flower: {color: [white, yellow-green]}
  fruit: {type: berry, cluster: axil}
  bark: {type: smooth}
species:
  - id: 35
    latin: Ilex ambigua
    name: Carolina holly
    other_names: [Sand holly]
    synonyms: [Ilex buswellii]
    states: AL AR FL GA LA MS NC OK SC TN TX
    frequency: occasional
    caution:
      poison: As in other hollies, the red fruit can cause vomiting if swallowed.
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.8, stems: 3, density: sparse}
    leaf: {persistence: deciduous, length_in: [1, 3.5], outline: [elliptic, ovate, obovate, lance], ratio: 1.9, margin: [fine, toothed, scalloped, entire], tip: [acute, taper], stalk: 0.12, color: green, underside: [green, hairy], autumn: yellow, details: clustered}
    fruit: {color: red, size_in: 0.3, count: 2}
    bark: {color: dark-brown, twig: purple}
    account:
      look_for: A thin-leaved, spineless holly of dry sandy woods, with purplish twigs and translucent red fruit that drops early.
      description: Most southern hollies want wet feet, but this one lives in the understory of dry uplands. It is a loose shrub or leaning small tree, easily passed over except for a few weeks in early fall.
      size: Usually 6 to 15 ft tall, now and then a 20 ft tree.
      leaves: Alternate or bunched on spurs, elliptic and 1 to 3½ in long, with a short point and small teeth mostly above the middle. They may be smooth or downy beneath.
      flowers: Tiny and white, with 4 or 5 petals, among the new leaves from March to May.
      fruit: Cherry red, about ⅓ in wide and very short-stalked, ripe in August or September and usually gone before winter.
      bark: Dark brown to nearly black, flaking a little on the oldest stems.
      twigs: Slender and purplish, with pale dots and stubby spur shoots.
      habitat: Sandhills, scrub, dry hammocks and well-drained wooded slopes.
    similar:
      Ilex decidua: Leaves are narrower, blunt and widest near the tip; the fruit lasts all winter.
      Ilex montana: A mountain plant with long-pointed, sharply toothed leaves up to 6 in long.
  - id: 36
    latin: Ilex amelanchier
    name: Sarvis holly
    other_names: [Serviceberry holly]
    states: AL FL GA LA MS NC SC
    frequency: scarce
    caution:
      poison: The dull red fruit can upset the stomach badly if swallowed.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 16], spread: 0.7, stems: 4, density: sparse}
    leaf: {persistence: deciduous, length_in: [2, 3.5], outline: [oblong, elliptic, ovate], ratio: 2.1, margin: [fine, entire], tip: [acute, round], base: round, stalk: 0.15, color: green, underside: hairy}
    flower: {color: [white, yellow]}
    fruit: {color: [red, pink], size_in: 0.35, count: 2, details: stalked}
    bark: {color: gray-brown, twig: gray}
    account:
      look_for: Dull oblong leaves, net-veined and downy beneath, and red fruit with a matte, velvety look, beside blackwater streams.
      description: An uncommon swamp holly named for its resemblance to serviceberry, or sarvis. It grows in small, widely separated stands across the Coastal Plain, often with its base under water in winter.
      size: A few-stemmed shrub 5 to 16 ft tall, rarely treelike.
      leaves: Alternate and 2 to 3½ in long, rounded at the base, with teeth so small that the edge can seem smooth. A raised network of veins shows below.
      flowers: Small, white to yellowish and four-petaled, opening in April or May on separate male and female plants.
      fruit: Round, rosy red, about ⅓ in across and never shiny, on a stalk about as long as itself. It colors in October and can hang until spring.
      bark: Thin and gray-brown, smooth apart from scattered pores.
      twigs: Finely hairy in their first season, later bald and gray.
      habitat: Banks of sandy-bottomed creeks, cypress-gum swamps and clay-floored Carolina bays.
    similar:
      Ilex verticillata: Leaves are plainly sharp-toothed, and the glossy fruit sits almost stalkless on the twig.
      Amelanchier canadensis: Has long pointed buds, showy spring flowers and crowned purple fruit by early summer.
  - id: 37
    latin: Ilex cassine
    name: Dahoon
    other_names: [Dahoon holly, Cassena]
    states: AL FL GA LA MS NC SC TX
    frequency: common
    caution:
      poison: The berries are mildly poisonous to people and pets.
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 40], spread: 0.5}
    leaf: {persistence: evergreen, length_in: [1.5, 6], outline: [oblanceolate, elliptic, oblong, obovate], ratio: 2.9, margin: [entire, fine], tip: [acute, round, bristle], stalk: 0.12, color: dark, underside: [green, hairy], details: [glossy, rolled]}
    fruit: {color: [red, orange, yellow], size_in: 0.25, count: 6}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: A swamp evergreen with flat, narrow, nearly toothless leaves and heavy bunches of small red berries in winter.
      description: This holly has no prickly foliage to give it away, so the fruit and pale, lichen-patched trunk are the best clues. It is commonest in Florida, where it fringes cypress domes, and keeps close to the coast farther north and west.
      size: Usually 12 to 30 ft tall, at most about 40 ft, with a trunk up to 1 ft thick.
      leaves: Alternate, leathery and 1½ to 6 in long, usually widest above the middle. The edge is smooth or has a few tiny sharp teeth near the tip, and the midrib is often hairy below.
      flowers: Small, white and four-petaled, in stalked, branching clusters from March to June.
      fruit: About ¼ in wide, red or less often orange or yellow, carried on female trees from fall to early spring.
      bark: Gray, thin and smooth, commonly blotched with white or pink lichens.
      twigs: Slim and finely downy for their first two or three years.
      habitat: Cypress swamps, pond margins, bayheads and wet hammocks.
    similar:
      Ilex myrtifolia: Leaves are stiff and much smaller, mostly about 1 in long and ¼ in wide.
      Ilex opaca: Broader leaves carry stout spines along the edge.
      Morella cerifera: Aromatic leaves are dotted with yellow resin, and the fruit is waxy gray.
  - id: 38
    latin: Ilex collina
    name: Longstalk holly
    other_names: [Long-stalked holly, Hill holly]
    synonyms: [Nemopanthus collinus]
    states: NC TN VA WV
    frequency: scarce
    rare: true
    caution:
      poison: The cherrylike fruit can cause nausea and vomiting.
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 15], spread: 0.85, stems: 5}
    leaf: {persistence: deciduous, length_in: [2, 4], outline: [elliptic, ovate, obovate], ratio: 1.9, margin: fine, tip: [taper, acute], stalk: 0.2, color: green, underside: green, autumn: yellow, details: clustered}
    flower: {color: [yellow-green, white]}
    fruit: {color: [red, yellow], size_in: 0.35, count: 2, posture: hanging, details: stalked}
    bark: {color: gray, twig: gray-brown}
    account:
      look_for: Red fruit dangling like small cherries among finely toothed leaves, along cold streams high in the Appalachians.
      description: A deciduous holly known from a small number of mountain wetlands, most of them in West Virginia. Botanists long confused it with Georgia holly, a lowland plant, and for a time put it in another genus.
      size: A several-stemmed shrub or little tree 6 to 15 ft tall.
      leaves: Alternate, thin and broadly elliptic, 2 to 4 in long, drawn out to a point. Each of the small teeth ends in a gland.
      flowers: Yellowish green and tiny, with 4 or 5 separate petals, on slender stalks in May and June.
      fruit: Bright red, rarely yellow, and about ⅓ in wide, on a stalk up to ¾ in long in September and October.
      bark: Gray and close, sprinkled with raised pale pores.
      twigs: Hairless, with short side spurs that carry tufts of leaves.
      habitat: Bog edges, seeps and rocky riverbanks among red spruce and northern hardwoods.
    similar:
      Ilex montana: Fruit sits close to the twig on a stalk shorter than itself.
      Ilex mucronata: Smaller, nearly toothless leaves have purplish stalks and a tiny point at the tip.
  - id: 39
    latin: Ilex coriacea
    name: Large gallberry
    other_names: [Big gallberry, Baygall holly]
    states: AL FL GA LA MS NC SC TX VA
    frequency: common
    caution:
      poison: Holly berries can cause vomiting, and these should be treated as no exception.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 16], spread: 0.7, stems: 5, density: dense}
    leaf: {persistence: evergreen, length_in: [1.5, 3.5], outline: [elliptic, obovate, oblanceolate], ratio: 2, margin: [entire, fine, spiny], tip: [acute, bristle], veins: faint, stalk: 0.12, color: dark, underside: green, details: glossy}
    flower: {color: white}
    fruit: {color: [black, purple], size_in: 0.35, count: 2}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Glossy evergreen leaves with a few tiny outward-pointing bristles on the edge, and soft, shiny black fruit.
      description: The taller, broader-leaved partner of inkberry, and usually a step farther into the swamp. It spreads by underground runners into thickets that are hard to push through, and resprouts quickly after a fire.
      size: Commonly 5 to 10 ft tall, sometimes a small tree of 16 ft.
      leaves: Alternate, leathery and 1½ to 3½ in long, elliptic or widest above the middle, with a short point. Some are wholly smooth-edged. The paler underside is peppered with minute dark dots.
      flowers: White and about ¼ in wide, with 5 to 9 petals, busy with bees from April to June.
      fruit: Juicy and about ⅓ in across, ripening in late summer and falling before winter sets in.
      bark: Grayish brown and smooth even on the largest stems.
      twigs: Brown, minutely downy and sometimes a little sticky when new.
      habitat: Pocosins, bay swamps, seepage slopes and the wet edges of pine flatwoods on the Coastal Plain.
    similar:
      Ilex glabra: Narrower leaves have a few blunt teeth near the tip only, and the firm fruit lasts through winter.
      Lyonia lucida: Has sharply angled twigs, a vein rimming each leaf, and dry capsules.
  - id: 40
    latin: Ilex decidua
    name: Possumhaw
    other_names: [Possumhaw holly, Deciduous holly, Swamp holly]
    states: AL AR DC FL GA IL IN KS KY LA MD MO MS NC OK SC TN TX VA
    frequency: common
    caution:
      poison: The berries cause vomiting and diarrhea if swallowed.
    plant: {habit: [tree, shrub], form: vase, height_ft: [7, 30], spread: 0.85, stems: 4, thorns: sometimes}
    leaf: {arrangement: [alternate, whorled], persistence: deciduous, length_in: [0.75, 3], outline: [oblanceolate, obovate, elliptic], ratio: 2.6, margin: [scalloped, fine], tip: [round, acute], stalk: 0.15, color: green, underside: [green, hairy], autumn: yellow, details: clustered}
    fruit: {color: [red, orange], size_in: 0.28, count: 3}
    bark: {color: light-gray, twig: light-gray}
    account:
      look_for: Blunt, spoon-shaped, shallowly scalloped leaves bunched on spurs, and silvery twigs loaded with red berries all winter.
      description: An ordinary-looking understory tree in summer that becomes the brightest thing in the river bottoms once its leaves drop. It usually has several leaning trunks and a tangle of stiff, level branches. Waxwings, robins and mockingbirds strip the fruit late in the season.
      size: Usually 7 to 20 ft tall, reaching 30 ft, with trunks seldom over 6 in thick.
      leaves: Alternate on long shoots but mostly in clusters that can look whorled, ¾ to 3 in long, widest at or above the middle and narrowing gradually to the stalk. They stay green late, then turn dull yellow.
      flowers: Small and greenish white, usually with 4 or 5 petals, appearing with the leaves from March to May. Only female plants set fruit.
      fruit: Glossy red or orange and about ¼ in wide, single or a few together on short stalks, from September until spring.
      bark: Pale gray, thin and smooth or slightly warty.
      twigs: Rigid and light gray, with many short spurs that can look like blunt thorns.
      habitat: Floodplain woods, swamp edges and creek banks; toward the west also fencerows and limestone glades.
    similar:
      Ilex vomitoria: Evergreen, with thicker oval leaves no more than 1½ in long.
      Ilex verticillata: Leaves are pointed and sharply toothed, on darker twigs without spurs.
      Ilex longipes: Fruit dangles on stalks ½ in long or more.
  - id: 41
    latin: Ilex glabra
    name: Inkberry
    other_names: [Gallberry, Inkberry holly]
    states: AL AR CT DE FL GA LA MA MD ME MS NC NH NJ NY PA RI SC TX VA
    frequency: common
    caution:
      poison: The black berries can sicken children and pets.
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1.2, density: dense}
    leaf: {persistence: evergreen, length_in: [0.75, 2.5], outline: [oblanceolate, obovate, elliptic], ratio: 2.8, margin: [scalloped, entire, fine], tip: [round, acute], veins: faint, stalk: 0.13, color: dark, underside: green, details: glossy}
    flower: {color: [white, cream]}
    fruit: {color: black, size_in: 0.27, count: 1}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Small, flat, shiny evergreen leaves with one to three blunt teeth on each side near the tip, and black berries.
      description: With saw palmetto, this holly makes up much of the waist-high cover under southern pines. It spreads by runners and returns within months of a burn. Older plants become bare-legged, with foliage only at the top.
      size: Mostly 3 to 6 ft tall, up to 10 ft where fire is kept out.
      leaves: Alternate, leathery and spineless, ¾ to 2½ in long and widest above the middle, with scattered pinpoint dots on the lighter underside.
      flowers: Creamy white, with 5 to 8 small petals, from March in Florida to July in New England.
      fruit: Firm, ink black and about ¼ in wide, usually single, staying on the plant until the next spring.
      bark: Smooth and greenish gray to gray-brown, with pale pores.
      twigs: Slender and green, dusted with very short gray down.
      habitat: Pine flatwoods, savannas, pine barrens and the sandy borders of bogs and cedar swamps near the coast.
    similar:
      Ilex coriacea: Wider leaves have tiny bristles in place of blunt teeth, and the soft fruit falls in autumn.
      Ilex vomitoria: Leaves are scalloped from base to tip, and the fruit is red.
  - id: 42
    latin: Ilex laevigata
    name: Smooth winterberry
    states: CT DC DE GA MA MD ME NC NH NJ NY PA RI SC VA VT
    frequency: scarce
    caution:
      poison: The orange-red berries cause stomach upset if swallowed.
    plant: {habit: shrub, form: upright, height_ft: [5, 12], spread: 0.8}
    leaf: {persistence: deciduous, length_in: [1.5, 3.5], outline: [elliptic, lance, oblanceolate], ratio: 2.7, margin: fine, tip: [acute, taper], stalk: 0.13, color: light, underside: green, autumn: yellow, details: glossy}
    fruit: {color: [red, orange], size_in: 0.33, count: 1}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: A swamp shrub with slightly shiny, finely toothed leaves that turn yellow, and orange-red berries set singly along the twig.
      description: Much less common than the ordinary winterberry and more strictly tied to deep, acid swamps. The two often grow side by side, and are easiest to separate in October by the color of their fading foliage.
      size: An upright shrub 5 to 12 ft tall, with several main stems.
      leaves: Alternate, thin and narrowly elliptic, 1½ to 3½ in long, with low teeth pressed toward the edge. They are hairless except sometimes on the veins below.
      flowers: Small and white in May or June, the male ones on long, threadlike stalks. A lens shows that the sepals have no fringe.
      fruit: About ⅓ in wide and short-stalked, ripe by September, a little ahead of its commoner relative.
      bark: Brownish gray and unbroken, with small light pores.
      twigs: Ascending and quite hairless, bearing very small buds.
      habitat: Atlantic white-cedar and red maple swamps, bogs and pocosins, chiefly near the coast.
    similar:
      Ilex verticillata: Duller, more deeply veined leaves are usually downy beneath; the sepals under its clustered fruit are fringed.
      Ilex mucronata: Leaves are nearly toothless, and the fruit hangs on long stalks.
  - id: 43
    latin: Ilex longipes
    name: Georgia holly
    other_names: [Chapman's holly]
    synonyms: [Ilex decidua var. longipes]
    states: AL AR FL GA LA MS NC SC TN TX
    frequency: scarce
    caution:
      poison: The long-stalked berries can cause vomiting.
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 22], spread: 0.9, stems: 3}
    leaf: {persistence: deciduous, length_in: [1.25, 2.5], outline: [elliptic, obovate], ratio: 2.2, margin: [fine, scalloped], tip: [acute, taper, round], stalk: 0.17, color: green, underside: [green, hairy], autumn: yellow, details: clustered}
    fruit: {color: red, size_in: 0.33, count: 2, posture: hanging, details: stalked}
    bark: {color: gray, twig: gray}
    account:
      look_for: A deciduous holly of southern woods whose red berries swing on stalks two or three times their own length.
      description: A wide-branching shrub or small tree, scattered thinly through the understory and seldom abundant. Some botanists treat it as a variety of possumhaw, and plants without flowers or fruit can be hard to name.
      size: Generally 6 to 15 ft tall, occasionally a little over 20 ft.
      leaves: Alternate or grouped on spurs, 1¼ to 2½ in long and mostly broadest near the middle, with shallow, well-spaced teeth and a wedge-shaped base.
      flowers: Greenish white and four-petaled, each on a hair-thin stalk, in April and May.
      fruit: Shiny, round and about ⅓ in wide, on a stalk ½ to 1 in long, ripening in fall.
      bark: Medium gray, thin and scarcely roughened with age.
      twigs: Slender, gray and smooth, bearing knobby short shoots ringed with old leaf scars.
      habitat: Rocky wooded slopes, bluffs, upland forests and stream terraces.
    similar:
      Ilex decidua: Fruit stalks are about ¼ in long or less, and the leaves are blunter.
      Ilex ambigua: Almost stalkless fruit is borne on dark purplish twigs.
  - id: 44
    latin: Ilex montana
    name: Mountain winterberry
    other_names: [Mountain holly, Bigleaf holly]
    synonyms: [Ilex monticola, Ilex ambigua var. montana]
    states: AL CT GA KY MA MD NC NJ NY PA SC TN VA WV
    frequency: occasional
    caution:
      poison: The scarlet fruit causes nausea if swallowed.
    plant: {habit: [tree, shrub], form: oval, height_ft: [8, 40], spread: 0.65, stems: 3}
    leaf: {persistence: deciduous, length_in: [2.5, 6], outline: [ovate, elliptic, lance], ratio: 2.2, margin: [fine, toothed], tip: [taper, acute], stalk: 0.13, color: green, underside: [green, hairy], autumn: yellow, details: clustered}
    fruit: {color: [red, orange], size_in: 0.4, count: 2}
    bark: {type: lenticelled, color: gray-brown, twig: red-brown}
    account:
      look_for: Large, thin, long-pointed, sharply toothed leaves tufted on spurs, with short-stalked red fruit, in Appalachian woods.
      description: Few people would take this for a holly until it fruits, since the soft foliage suggests a cherry or a plum. It has the largest leaves of the native hollies and forms open clumps beneath oaks and northern hardwoods.
      size: Most often 8 to 20 ft tall, becoming a 40 ft tree in the southern mountains.
      leaves: Alternate, egg-shaped to elliptic and 2½ to 6 in long, dull green with sunken veins, sometimes downy beneath. They turn yellow before falling.
      flowers: White and under ¼ in wide, with 4 or 5 petals, clustered at the leaf bases in May and June.
      fruit: Scarlet and nearly ½ in across, holding several grooved stones. It ripens in early fall and seldom lasts far into winter.
      bark: Thin and gray-brown, roughened by many warty pores.
      twigs: Reddish brown, slightly zigzag, with a pair of minute dark points beside each leaf scar.
      habitat: Cool, moist slopes, ridges and bog margins, climbing to about 6,000 ft.
    similar:
      Ilex verticillata: A wetland shrub without spur shoots, whose smaller berries hold smooth stones.
      Ilex collina: Fruit hangs on a slender stalk up to ¾ in long.
      Clethra acuminata: Has peeling cinnamon bark and spikes of dry capsules.
  - id: 45
    latin: Ilex mucronata
    name: Mountain holly
    other_names: [Catberry, Swamp holly]
    synonyms: [Nemopanthus mucronatus]
    states: CT IL IN MA MD ME MI MN NH NJ NY OH PA RI VT WI WV
    frequency: common
    caution:
      poison: The crimson berries may cause vomiting and cramps.
    plant: {habit: shrub, form: upright, height_ft: [3, 12], spread: 0.8, stems: 7}
    leaf: {persistence: deciduous, length_in: [1, 2.5], outline: [elliptic, oblong], ratio: 2.1, margin: [entire, fine], tip: [bristle, round, acute], base: round, stalk: 0.25, color: blue-green, underside: [pale, green], autumn: yellow, details: [red-stalk, clustered]}
    flower: {color: [yellow-green, yellow, white]}
    fruit: {color: red, size_in: 0.27, count: 1, stalk_color: wine, details: stalked}
    bark: {color: gray, twig: purple}
    account:
      look_for: Small, smooth, bluish green leaves on purple stalks, and velvety red berries held out singly on long threads.
      description: A twiggy northern shrub that forms part of the tall hedge around nearly every sphagnum bog in its range. It looks so unlike other hollies that it was kept in a genus of its own until recently.
      size: Typically 3 to 10 ft tall, sometimes 12 ft, in many-stemmed clumps.
      leaves: Alternate or crowded on short shoots, thin, matte and 1 to 2½ in long. The edge is smooth or rarely has a few small teeth, and the blunt tip ends in a tiny abrupt point.
      flowers: Yellowish or whitish and easily missed, with 4 or 5 very narrow petals, as the leaves expand in May.
      fruit: Dull crimson and about ¼ in wide, on a stalk about 1 in long, in July and August.
      bark: Ashy gray and smooth, flecked with lighter pores.
      twigs: Thin and purplish when young, graying in their second year.
      habitat: Bog margins, conifer swamps, lakeshores and damp, rocky mountain summits.
    similar:
      Ilex verticillata: Leaves are clearly toothed, and the shiny fruit hugs the twig.
      Vaccinium corymbosum: Leaves are nearly stalkless, on green or red twigs, and the fruit is blue.
  - id: 46
    latin: Ilex myrtifolia
    name: Myrtle-leaved holly
    other_names: [Myrtle dahoon, Myrtle holly]
    synonyms: [Ilex cassine var. myrtifolia]
    states: AL FL GA LA MS NC SC TX
    frequency: occasional
    caution:
      poison: The winter berries are mildly toxic if swallowed.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [6, 30], spread: 0.65, details: crooked}
    leaf: {persistence: evergreen, length_in: [0.4, 1.5], outline: [oblong, linear, lance, elliptic], ratio: 4.2, margin: [entire, fine], tip: [bristle, acute], veins: faint, stalk: 0.07, color: dark, underside: green, details: [glossy, rolled]}
    fruit: {color: [red, orange, yellow], size_in: 0.25, count: 1}
    bark: {type: warty, color: light-gray, twig: gray}
    account:
      look_for: Tiny, stiff, narrow evergreen leaves on rigid pale branches, with red berries, standing in a shallow pineland pond.
      description: A crooked little tree or large shrub that shares seasonal ponds with pondcypress and swamp tupelo. It is closely related to dahoon, and plants halfway between the two turn up where they meet.
      size: Ordinarily 6 to 18 ft tall, rarely 30 ft, with a short trunk.
      leaves: Alternate, leathery and dark green, up to 1½ in long and only about ¼ in wide. The edges turn under slightly, and the tip has a minute sharp point.
      flowers: White, four-petaled and very small, tucked among the leaves in May or thereabouts.
      fruit: Usually solitary, ¼ in wide and red, on some plants orange or yellow, lasting from October into winter.
      bark: Whitish gray, becoming rough and corky with age.
      twigs: Short and stiff, jutting from the branches at wide angles.
      habitat: Cypress ponds, wet savannas and depressions in Coastal Plain flatwoods.
    similar:
      Ilex cassine: Leaves are longer and mostly well over ½ in wide.
      Ilex vomitoria: Oval leaves have rounded teeth all around; it prefers drier ground.
  - id: 47
    latin: Ilex opaca
    name: American holly
    other_names: [Christmas holly, White holly]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD MO MS NC NJ NY OH OK PA RI SC TN TX VA WV
    frequency: common
    caution:
      poison: The berries cause vomiting and diarrhea, and are a risk to small children and pets.
    plant: {habit: tree, form: pyramidal, height_ft: [15, 60], spread: 0.55, bare_trunk: 0.1, density: dense}
    leaf: {persistence: evergreen, length_in: [2, 4], outline: [elliptic, ovate], ratio: 1.8, margin: [spiny, coarse], tip: [bristle, acute], stalk: 0.12, color: dark, underside: green}
    fruit: {color: [red, orange], size_in: 0.35, count: 2}
    bark: {color: light-gray, twig: gray-brown}
    account:
      look_for: Stiff, spine-edged evergreen leaves on a smooth gray trunk, with red berries through the winter.
      description: The familiar holly of Christmas wreaths, and often the only broad-leaved tree still green in a winter wood. In the open it makes a dense cone with branches to the ground; in shade it is thinner, with level limbs. It grows slowly and withstands salt spray, forming wind-pruned forests behind Atlantic dunes.
      size: Usually 15 to 50 ft tall, reaching 60 ft or so in the South, with a trunk 1 to 2 ft thick.
      leaves: Alternate, leathery and 2 to 4 in long, with a spiny tip and several widely spaced spines on each side. They are a rather dull green above and yellow-green below. High branches may bear nearly spineless leaves.
      flowers: Greenish white, four-petaled and about ¼ in wide, from April to June, with males and females on different trees.
      fruit: Round and about ⅓ in across, containing four ribbed stones. It reddens in October and feeds thrushes and waxwings in late winter.
      bark: Light gray and smooth at all ages, often with small warts and patches of lichen.
      twigs: Greenish with fine rusty down at first, then gray-brown.
      habitat: Moist, acid woods, stream terraces and maritime forests; widely planted in yards.
    similar:
      Ilex cassine: Narrow, flat leaves have at most a few tiny teeth.
      Prunus caroliniana: Glossier leaves are smooth-edged or have small prickly teeth, and the fruit is black.
  - id: 48
    latin: Ilex verticillata
    name: Winterberry
    other_names: [Common winterberry, Winterberry holly, Black alder, Michigan holly]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN TX VA VT WI WV
    frequency: common
    caution:
      poison: The showy berries cause nausea and vomiting in people and pets.
    plant: {habit: shrub, form: bushy, height_ft: [4, 20], spread: 1}
    leaf: {persistence: deciduous, length_in: [1.5, 4], outline: [elliptic, obovate, lance], ratio: 2.3, margin: [fine, toothed], tip: [taper, acute], stalk: 0.15, color: dark, underside: [hairy, green]}
    fruit: {color: [red, orange], size_in: 0.26, count: 4}
    bark: {type: lenticelled, color: dark-gray, twig: gray-brown}
    account:
      look_for: Bare dark twigs lined with tight clusters of brilliant red berries in a late fall swamp.
      description: The most widespread native holly is a plain green bush until its leaves drop, when the female plants can be picked out from across a marsh. It suckers into broad clumps, and robins and bluebirds visit well into winter.
      size: Usually 4 to 10 ft tall and as wide, sometimes reaching 20 ft.
      leaves: Alternate, pointed and sharply toothed but not spiny, 1½ to 4 in long. Sunken veins give the top a quilted look and are usually hairy beneath. Frost turns the foliage blackish.
      flowers: Greenish white, ¼ in wide and nearly stalkless, with 5 to 8 petals, from April in the South to July in the North.
      fruit: Glossy red or orange-red, about ¼ in across and set so close that the berries seem to circle the twig. The stones inside are smooth.
      bark: Dark gray and smooth, marked with short pale dashes.
      twigs: Slender and olive to gray-brown, with tiny blunt buds.
      habitat: Swamps, pond shores, wet thickets and roadside ditches on acid soil.
    similar:
      Ilex laevigata: Shinier, nearly hairless leaves turn yellow, and the orange-red fruit is borne singly.
      Ilex decidua: Blunt, scalloped leaves are bunched on spurs along pale gray twigs.
      Aronia arbutifolia: Red fruit hangs in branched, long-stalked clusters, and the buds are long and red.
  - id: 49
    latin: Ilex vomitoria
    name: Yaupon
    other_names: [Yaupon holly, Cassina]
    states: AL AR FL GA LA MS NC OK SC TX VA
    frequency: common
    caution:
      poison: The translucent berries cause nausea, vomiting and diarrhea.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [8, 30], spread: 0.8, stems: 4, density: dense}
    leaf: {persistence: evergreen, length_in: [0.5, 2], outline: [elliptic, ovate, oblong], ratio: 1.9, margin: [scalloped, fine], tip: round, base: round, veins: faint, stalk: 0.1, color: dark, underside: green, details: glossy}
    fruit: {color: [red, orange, yellow], size_in: 0.23, count: 4}
    bark: {color: light-gray, twig: gray}
    account:
      look_for: Little glossy oval leaves with scalloped edges on stiff gray twigs, and clusters of translucent red berries.
      description: A dense, twiggy evergreen that sea wind shears into sloping hedges behind southern beaches. Inland, especially in eastern Texas, it fills the understory of woods that have gone unburned. Clipped and weeping forms are common in towns.
      size: Mostly 8 to 20 ft tall with several trunks, occasionally 30 ft. A trunk is seldom more than 6 in thick.
      leaves: Alternate, leathery and blunt, ½ to 1½ in long or rarely 2 in, with low rounded teeth from base to tip and no spines. They are paler beneath and last two or three years.
      flowers: White, four-petaled and under ¼ in wide, massed along the previous year's growth from March to May. Each plant is either male or female.
      fruit: Shiny, red or orange-red and nearly ¼ in across, crowding the branches of female plants from October through winter. Each holds four grooved stones. An occasional plant bears yellow fruit.
      bark: Whitish gray and smooth, often mottled by lichens.
      twigs: Purplish and downy when new, soon gray and rigid, branching almost at right angles.
      habitat: Dunes, maritime forests, salt marsh edges, fencerows and sandy pine or post oak woods. It grows tallest on rich bottomland.
    similar:
      Ilex decidua: Thinner, longer leaves taper to the base and fall in winter.
      Ilex glabra: Leaves are toothed only near the tip, and the fruit is black.
      Viburnum obovatum: Its small leaves are in opposite pairs.
