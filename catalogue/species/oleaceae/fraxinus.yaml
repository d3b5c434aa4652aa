shared:
  leaf: {type: pinnate, arrangement: opposite, persistence: deciduous, base: wedge, veins: looping, autumn: yellow}
  flower: {color: [green, purple]}
  fruit: {type: samara, color: [tan, green, brown], cluster: panicle, posture: hanging}
species:
  - id: 625
    latin: Fraxinus albicans
    name: Texas ash
    other_names: [Texas white ash]
    synonyms: [Fraxinus texensis, Fraxinus americana subsp. texensis]
    states: OK TX
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [25, 50], spread: 0.75}
    leaf: {length_in: [5, 8], outline: [ovate, obovate, elliptic, round], ratio: 1.5, margin: [scalloped, fine, entire], tip: [acute, round], base: round, leaflets: [5, 7], leaflet_in: 2.2, color: dark, underside: pale, autumn: orange}
    fruit: {size_in: 0.9, ratio: 5}
    bark: {type: interlacing, color: gray, twig: gray-brown}
    account:
      look_for: A small ash of limestone hills, usually with five rounded, long-stalked leaflets that are whitish beneath.
      description: A compact, drought-hardy relative of white ash, ranging from the Arbuckle Mountains of Oklahoma through the Texas Hill Country. It has a short trunk and often twisted limbs. In November it stands out among the junipers in shades of orange, rose and purple.
      size: Usually 25 to 40 ft tall, rarely 50 ft, with a trunk up to 2 ft thick.
      leaves: Opposite and 5 to 8 in long, with 5 or sometimes 7 broad leaflets of 1 to 3 in, edged with low, blunt teeth.
      flowers: Tiny, purplish and without petals, clustered on last year's wood in March, the sexes on separate trees.
      fruit: A plump seed with a narrow wing at its end, about 1 in long or less, hanging in bunches by summer.
      bark: Gray, deeply cut into interlocking ridges.
      twigs: Stout and hairless, with rounded brown buds above notched leaf scars.
      habitat: Dry, rocky slopes, bluffs and canyon rims.
    similar:
      Fraxinus americana: A taller tree of deeper soil, usually with seven longer, pointed leaflets.
      Fraxinus pennsylvanica: Leaflets are narrow and green beneath, and it keeps to bottomland.
  - id: 626
    latin: Fraxinus americana
    name: White ash
    other_names: [American ash, Biltmore ash]
    synonyms: [Fraxinus biltmoreana]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC NE NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [50, 110], spread: 0.6}
    leaf: {length_in: [8, 15], outline: [ovate, elliptic, lance], ratio: 2.2, margin: [entire, fine, scalloped], tip: [taper, acute], base: round, leaflets: [5, 9], leaflet_in: 4, color: dark, underside: [pale, hairy], autumn: wine}
    fruit: {size_in: 1.5, ratio: 6}
    bark: {type: interlacing, color: gray, twig: gray-brown}
    account:
      look_for: Paired compound leaves with whitish undersides, diamond-patterned bark, and leaf scars shaped like a smile.
      description: The largest upland ash, whose tough, springy wood made generations of baseball bats and tool handles. The emerald ash borer, an Asian beetle found here in 2002, has killed most mature trees over much of its range. Infested trunks show D-shaped holes and blond patches where woodpeckers have flaked the bark.
      size: Usually 50 to 80 ft tall, reaching 110 ft, with a straight trunk 2 to 4 ft thick.
      leaves: Opposite, 8 to 15 in long, with 5 to 9 stalked leaflets, usually 7, each 3 to 5 in long and smooth-edged or faintly toothed. They turn bronze-purple over yellow.
      flowers: Purplish green and petalless, in dense bunches before the leaves in April or May, on separate male and female trees.
      fruit: Shaped like a canoe paddle, 1 to 2 in long, the wing attached only near the end of the plump seed.
      bark: Ash gray, with firm, narrow ridges that weave into diamonds.
      twigs: Stout and usually hairless, each side bud sitting in a deep notch in the leaf scar.
      habitat: Rich, well-drained slopes, coves, old pastures and hedgerows.
    similar:
      Fraxinus pennsylvanica: Leaflets are green beneath, and the leaf scar is straight across the top.
      Carya glabra: The compound leaves are alternate, and the fruit is a nut.
      Toxicodendron vernix: Poison sumac has alternate leaves with red stalks and grows in swamps. Do not touch it.
  - id: 627
    latin: Fraxinus anomala
    name: Singleleaf ash
    other_names: [Dwarf ash, Lowell ash]
    synonyms: [Fraxinus lowellii]
    states: AZ CA CO NM NV UT WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 25], spread: 0.85, stems: 3, details: crooked}
    leaf: {type: [simple, trifoliate, pinnate], length_in: [1, 4], outline: [ovate, round], ratio: 1.2, margin: [entire, scalloped, fine], tip: [round, acute], base: round, stalk: 0.5, leaflets: [3, 5], leaflet_in: 1.6, color: yellow-green, underside: green}
    flower: {color: [yellow-green, green]}
    fruit: {size_in: 0.8, ratio: 2.4, details: notched}
    bark: {type: furrowed, color: gray-brown, twig: tan, relief: fine}
    account:
      look_for: Roundish, undivided leaves in pairs on four-angled twigs, with bunches of flat ash seeds, in red-rock country.
      description: An ash that breaks the family rule by having a single blade to each leaf. It is a scrubby, crooked plant of the Colorado Plateau, rooting in sandstone cracks where runoff collects. In central Arizona a form called Lowell ash has 3 or 5 leaflets.
      size: Usually 6 to 15 ft tall, rarely 25 ft.
      leaves: Opposite and long-stalked, the blade 1 to 2½ in long, slightly leathery and smooth-edged or faintly scalloped. Divided leaves reach about 4 in. All turn gold in October.
      flowers: Small, greenish and without petals, appearing with the leaves in April and May.
      fruit: Oblong and about ¾ in long, with a broad wing that runs all the way around the seed.
      bark: Dark gray-brown, with thin, scaly ridges.
      twigs: Tan and square in cross section when young, with downy buds.
      habitat: Canyons, slickrock, dry washes and pinyon-juniper slopes, mostly at 3,000 to 7,500 ft.
    similar:
      Amelanchier utahensis: The roundish leaves are alternate and plainly toothed, and the fruit is a berry.
      Fraxinus velutina: A streamside tree with round twigs and pointed leaflets.
  - id: 628
    latin: Fraxinus berlandieriana
    name: Mexican ash
    other_names: [Rio Grande ash, Berlandier ash, Fresno]
    states: TX
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [25, 50], spread: 0.85, bare_trunk: 0.22}
    leaf: {type: [pinnate, trifoliate], length_in: [4, 10], outline: [lance, elliptic], ratio: 3, margin: [toothed, fine, entire], tip: [taper, acute], leaflets: [3, 5], leaflet_in: 3.3, color: green, underside: green, details: glossy}
    flower: {color: green}
    fruit: {size_in: 1.25, ratio: 5}
    bark: {type: interlacing, color: gray, twig: gray}
    account:
      look_for: A South Texas river tree with paired leaves of just 3 or 5 narrow, glossy, widely spaced leaflets.
      description: A southern relative of green ash that shades the banks and old channels, or resacas, of the lower Rio Grande along with cedar elm and sugarberry. It is bare for only a few weeks in winter. Fast-growing and short-lived, it has been planted in many Texas yards, often under the name Arizona ash.
      size: Usually 25 to 40 ft tall, sometimes 50 ft, with a short, thick trunk.
      leaves: Opposite and 4 to 10 in long. The leaflets are 3 to 4 in long, sparsely toothed and hairless except for small tufts beside the midrib beneath.
      flowers: Greenish and inconspicuous, in tight clusters as the leaves break in February or March.
      fruit: About 1¼ in long, with the wing running nearly to the base of the seed. Some have three wings.
      bark: Gray, with narrow, crisscrossing ridges.
      twigs: Round, smooth and gray, marked with pale pores.
      habitat: Stream banks, floodplains and moist canyon bottoms.
    similar:
      Fraxinus pennsylvanica: Leaves are larger, usually with 7 or 9 leaflets.
      Fraxinus albicans: Leaflets are rounded and whitish beneath, and it grows on dry hills.
  - id: 629
    latin: Fraxinus caroliniana
    name: Carolina ash
    other_names: [Pop ash, Water ash]
    synonyms: [Fraxinus pauciflora]
    states: AL AR FL GA LA MS NC SC TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: irregular, height_ft: [15, 50], spread: 0.65, stems: 3, details: buttressed}
    leaf: {length_in: [4, 12], outline: [elliptic, ovate, lance], ratio: 2.3, margin: [toothed, coarse, fine, entire], tip: [acute, taper], leaflets: [5, 9], leaflet_in: 3.2, color: green, underside: [green, pale, hairy]}
    fruit: {color: [tan, green, brown, purple], size_in: 1.7, ratio: 2.6}
    bark: {type: scaly, color: light-gray, twig: gray-brown, relief: fine}
    account:
      look_for: A small, often many-trunked ash standing in swamp water, with broad, flat, diamond-shaped seeds.
      description: An understory tree of the deepest southern swamps, where its leaning stems rise from a swollen base beneath cypress and tupelo. The wood is light and weak for an ash. In southern Florida its rough trunks carry air plants and orchids, including the ghost orchid.
      size: Usually 15 to 35 ft tall, rarely 50 ft, with trunks under 1 ft thick.
      leaves: Opposite, 4 to 12 in long, with 5 or 7 (rarely 9) stalked leaflets of 2 to 4½ in, coarsely toothed to almost smooth-edged.
      flowers: Minute and yellowish green to purplish, bunched on leafless twigs from February in the South to May in the North.
      fruit: Up to 2 in long and ¾ in wide, the wing completely surrounding a flat seed. Some are three-winged or bright violet.
      bark: Light gray and thin, with small irregular scales instead of deep furrows.
      twigs: Slender for an ash, round and sometimes downy.
      habitat: Swamps, sloughs, spring runs and pond margins of the Coastal Plain that stay flooded for months.
    similar:
      Fraxinus profunda: A tall, single-trunked tree with larger, velvety leaves and long, narrow seeds.
      Fraxinus pennsylvanica: Seeds are only about ¼ in wide, and the bark is furrowed.
      Toxicodendron vernix: Poison sumac has alternate, red-stalked leaves and whitish berries. Do not touch it.
  - id: 630
    latin: Fraxinus cuspidata
    name: Fragrant ash
    other_names: [Flowering ash]
    states: AZ NM NV TX
    frequency: scarce
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 20], spread: 0.8, stems: 4}
    leaf: {type: [pinnate, trifoliate], length_in: [3, 7], outline: [lance, ovate], ratio: 3, margin: [toothed, entire], tip: [taper, acute], leaflets: [3, 7], leaflet_in: 1.8, color: dark, underside: green, details: glossy}
    flower: {color: white, type: ribbon, size_in: 0.6, cluster: panicle, petals: 4, details: loose}
    fruit: {size_in: 0.9, ratio: 3.5}
    bark: {type: smooth, color: gray, twig: gray}
    account:
      look_for: Loose sprays of sweet-scented, thread-petaled white flowers on a shrubby ash in a desert canyon.
      description: Most ashes leave their pollen to the wind, but this one draws insects with petals and a perfume like vanilla. It grows in scattered clumps from the mountains of western Texas to the Grand Canyon, where the leaflets are fewer and broader. Out of bloom it has a light, fine-textured look.
      size: Usually 8 to 15 ft tall, occasionally a tree of 20 ft.
      leaves: Opposite, 3 to 7 in long, with 3 to 7 slender-stalked, long-pointed leaflets of 1 to 2½ in, either sparsely toothed or smooth-edged.
      flowers: Each has four narrow lobes about ½ in long, in clusters of 3 to 4 in with the new leaves in April and May.
      fruit: Flat, oblong and up to 1 in long, winged nearly to the base.
      bark: Gray and smooth, breaking into scaly ridges with age.
      twigs: Thin, round and hairless, with dark, sticky buds.
      habitat: Rocky slopes, ledges and canyon walls, mostly at 3,500 to 7,000 ft.
    similar:
      Fraxinus velutina: A larger streamside tree with downy leaves and no petals.
      Fraxinus greggii: Leaflets are blunt, leathery and mostly under 1 in long.
  - id: 631
    latin: Fraxinus dipetala
    name: California ash
    other_names: [Foothill ash, Two-petal ash, California flowering ash]
    states: AZ CA NV UT
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 23], spread: 0.8, stems: 4}
    leaf: {type: [pinnate, trifoliate], length_in: [2, 7], outline: [ovate, obovate, elliptic], ratio: 1.7, margin: [toothed, fine], tip: [round, acute], leaflets: [3, 7], leaflet_in: 1.2, color: green, underside: [green, pale]}
    flower: {color: [white, cream], type: star, size_in: 0.3, cluster: panicle, petals: 2, posture: hanging}
    fruit: {size_in: 1, ratio: 3.3, details: notched}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: A chaparral shrub with paired leaves of small, saw-toothed leaflets and frothy, drooping white flower clusters.
      description: This little ash goes unnoticed among scrub oaks and ceanothus until spring, when it is draped in cream-colored bloom. A close look shows just two petals to a flower. It sprouts from the base after fire, and in dry years its foliage yellows and drops by late summer.
      size: Usually 6 to 15 ft tall, at times a slim tree of 23 ft.
      leaves: Opposite, hairless and 2 to 7 in long, with 3 to 7 thin, blunt leaflets, most of them ¾ to 1½ in long.
      flowers: Lightly fragrant and about ¼ in across, in branched clusters up to 5 in long from March to May.
      fruit: Flat and about 1 in long, winged along both sides and often notched at the tip.
      bark: Gray and smooth, lightly scaly on old stems.
      twigs: Slender and usually four-angled when young.
      habitat: Dry slopes and canyons in chaparral and oak woodland, chiefly in the California foothills below about 4,000 ft.
    similar:
      Fraxinus latifolia: A tall streamside tree with downy, stalkless leaflets 3 in or longer.
      Fraxinus anomala: Most leaves have a single round blade, and the flowers lack petals.
      Toxicodendron diversilobum: Poison oak has alternate leaves of three lobed leaflets. Do not touch it.
  - id: 632
    latin: Fraxinus greggii
    name: Gregg's ash
    other_names: [Littleleaf ash, Gregg ash, Escobilla]
    states: TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 20], spread: 0.75, stems: 5, density: dense}
    leaf: {type: [trifoliate, pinnate], persistence: [evergreen, deciduous], length_in: [1, 2.5], outline: [oblanceolate, obovate, elliptic], ratio: 3.3, margin: [entire, scalloped], tip: round, veins: faint, leaflets: [3, 7], leaflet_in: 0.7, color: green, underside: green, autumn: null, details: winged-stalk}
    flower: {color: [green, yellow-green]}
    fruit: {size_in: 0.65, ratio: 3.6}
    bark: {type: smooth, color: gray, twig: gray}
    account:
      look_for: Tiny, leathery leaves in pairs, most with three narrow leaflets, and miniature ash seeds.
      description: A Chihuahuan Desert shrub that few would take for an ash until it fruits. It holds its foliage nearly all year and grows as a clump of straight, slim stems. In this country it keeps close to the Rio Grande, from Big Bend to the Pecos and Devils rivers, though it is planted in desert cities farther west.
      size: Usually 6 to 12 ft tall, rarely 20 ft.
      leaves: Opposite and 1 to 2½ in long, with 3 or up to 7 blunt leaflets, mostly under 1 in, on a narrowly winged stalk. They are finely dotted beneath.
      flowers: Greenish, petalless and easily missed, in short clusters from March to May.
      fruit: A small rounded seed with a pale wing, ½ to ¾ in long in all.
      bark: Thin, smooth and gray.
      twigs: Wiry and dark gray, with small, velvety buds.
      habitat: Dry limestone slopes, cliffs, canyons and arroyos.
    similar:
      Fraxinus cuspidata: Leaflets are longer and sharply pointed, and the flowers are white and showy.
      Rhus microphylla: Leaves are alternate, and the fruit is a hairy orange-red berry.
  - id: 633
    latin: Fraxinus latifolia
    name: Oregon ash
    synonyms: [Fraxinus oregona]
    states: CA OR WA
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [35, 80], spread: 0.6}
    leaf: {length_in: [5, 14], outline: [elliptic, ovate, obovate], ratio: 2, margin: [entire, fine, wavy], tip: [acute, taper], leaflets: [5, 9], leaflet_in: 3.5, color: light, underside: [hairy, pale]}
    flower: {color: [green, yellow-green]}
    fruit: {size_in: 1.5, ratio: 4.8}
    bark: {type: interlacing, color: gray-brown, twig: gray}
    account:
      look_for: Paired compound leaves with broad, light green, stalkless side leaflets, on a tree in winter-wet ground.
      description: The only ash native to the Pacific Northwest. It forms lichen-draped stands on the heavy clay flats of the Willamette Valley, where standing water keeps conifers out. It leafs out late and yellows early. The emerald ash borer, found in Oregon in 2022, now threatens these woods.
      size: Usually 35 to 60 ft tall, reaching 80 ft, with a trunk 1 to 3 ft thick. The crown is narrow in dense stands and broad in the open.
      leaves: Opposite, 5 to 14 in long, with 5 to 9 oval leaflets of 2 to 4½ in, smooth-edged or lightly toothed and usually downy beneath.
      flowers: Greenish, in crowded clusters as the buds open from March to May. Male and female flowers are on different trees.
      fruit: Paddle-shaped and 1 to 2 in long, hanging in heavy bunches by late summer.
      bark: Smooth and gray-green on saplings, later thick and gray-brown, with a network of ridges, often hidden by moss.
      twigs: Stout, woolly when young and flattened at the joints, with large, crescent-shaped leaf scars in pairs.
      habitat: Floodplains, swales and stream banks west of the Cascades and south through the Sierra foothills, below about 5,500 ft.
    similar:
      Fraxinus velutina: Leaflets are smaller, narrower and short-stalked.
      Acer negundo: Has three coarsely toothed leaflets in this region, and winged seeds in pairs.
      Juglans hindsii: Leaves are alternate, with 13 or more narrow leaflets.
  - id: 634
    latin: Fraxinus nigra
    name: Black ash
    other_names: [Brown ash, Basket ash, Hoop ash]
    states: CT DC DE IA IL IN KY MA MD ME MI MN ND NH NJ NY OH PA RI VA VT WI WV
    frequency: common
    plant: {habit: tree, form: columnar, height_ft: [40, 90], spread: 0.4, bare_trunk: 0.4, density: sparse}
    leaf: {length_in: [9, 16], outline: [lance, oblong], ratio: 3, margin: [fine, toothed], tip: taper, base: round, leaflets: [7, 13], leaflet_in: 4.2, color: dark, underside: green}
    flower: {color: [purple, green]}
    fruit: {size_in: 1.3, ratio: 3.8, details: [notched, twisted]}
    bark: {type: scaly, color: light-gray, twig: gray}
    account:
      look_for: A slim swamp tree with soft, corky bark, nearly black buds and many stalkless leaflets.
      description: The northernmost ash, last to leaf out and first to go bare in the cold swamps where it grows. When a log is pounded, its growth rings separate into thin strips, which Wabanaki, Mohawk and Ojibwe weavers make into baskets. It has almost no resistance to the emerald ash borer.
      size: Usually 40 to 60 ft tall, rarely 90 ft, with an often leaning trunk 1 to 2 ft thick.
      leaves: Opposite, 9 to 16 in long, with 7 to 13 finely toothed leaflets of 3 to 5 in. Each side leaflet sits directly on the main stalk, with a tuft of tan hair at the joint.
      flowers: Dark purplish and without petals, in branched clusters on bare twigs in May.
      fruit: Flat, blunt at both ends and 1 to 1½ in long, with a slightly twisted wing that surrounds the seed.
      bark: Pale gray, knobby and spongy when young, later in flakes that rub off easily.
      twigs: Thick and dull gray, the top pair of side buds set a little below the end bud.
      habitat: Peaty swamps, seeps and sluggish streams, often with northern white-cedar and red maple.
    similar:
      Fraxinus pennsylvanica: Has 5 to 9 short-stalked leaflets, brown buds and firm, ridged bark.
      Fraxinus quadrangulata: Has square twigs and grows on dry limestone.
      Toxicodendron vernix: Poison sumac shares its swamps but has alternate leaves with untoothed leaflets. Do not touch it.
  - id: 635
    latin: Fraxinus pennsylvanica
    name: Green ash
    other_names: [Red ash, Swamp ash]
    synonyms: [Fraxinus lanceolata, Fraxinus pennsylvanica var. subintegerrima]
    states: AL AR CO CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [35, 100], spread: 0.68}
    leaf: {length_in: [6, 12], outline: [lance, elliptic, ovate], ratio: 2.8, margin: [fine, toothed, entire], tip: [taper, acute], leaflets: [5, 9], leaflet_in: 3.8, color: green, underside: [green, hairy]}
    fruit: {size_in: 1.6, ratio: 7.5}
    bark: {type: interlacing, color: gray-brown, twig: gray, relief: fine}
    account:
      look_for: Paired compound leaves that are green on both sides, and very slender winged seeds, on a bottomland tree.
      description: The most widespread American ash, following rivers from the Atlantic far out across the Great Plains. It endures flood, drought and bitter cold, and was planted by the million in shelterbelts and on streets that had lost their elms. The emerald ash borer is now killing it in turn. Downy trees were once separated as red ash.
      size: Usually 35 to 70 ft tall, reaching 100 ft in southern bottoms, with a trunk 1 to 2½ ft thick.
      leaves: Opposite, 6 to 12 in long, with 5 to 9 leaflets of 2½ to 5 in on very short stalks, usually toothed beyond the middle. They turn yellow, seldom purple.
      flowers: Small and green to purplish, bunched on the twigs from March to May. Mites often turn the male clusters into lasting brown lumps.
      fruit: Narrow and 1 to 2¼ in long, the wing running halfway down a needle-thin seed.
      bark: Gray-brown, with a shallow diamond pattern.
      twigs: Smooth or velvety, with rusty buds perched on top of half-round leaf scars.
      habitat: Floodplains, stream banks, swamp edges and prairie draws.
    similar:
      Fraxinus americana: Leaflets are whitish beneath, and the leaf scar curves up around the bud.
      Acer negundo: Leaflets are jagged or lobed, the twigs green, and the seeds paired.
      Toxicodendron vernix: Poison sumac has alternate leaves, red leafstalks and drooping whitish berries. Do not touch it.
  - id: 636
    latin: Fraxinus profunda
    name: Pumpkin ash
    other_names: [Swell-butt ash]
    synonyms: [Fraxinus tomentosa]
    states: AL AR DC DE FL GA IL IN KY LA MD MI MO MS NC NJ NY OH PA SC TN VA
    frequency: scarce
    plant: {habit: tree, form: oval, height_ft: [50, 120], spread: 0.45, bare_trunk: 0.42, details: buttressed}
    leaf: {length_in: [9, 18], outline: [lance, elliptic, ovate], ratio: 2.5, margin: [entire, wavy, fine], tip: taper, base: round, leaflets: [7, 9], leaflet_in: 6, color: dark, underside: [hairy, green], autumn: wine}
    fruit: {size_in: 2.4, ratio: 5.5}
    bark: {type: interlacing, color: gray, twig: gray-brown}
    account:
      look_for: A tall swamp ash with a bulging base, velvety twigs and winged seeds over 2 in long.
      description: Everything about this tree is like green ash made larger. Where it stands in water for much of the year, the foot of the trunk swells into the rounded shape that gives it its name. It occurs in widely scattered swamps and was long overlooked in the North, where the emerald ash borer has now nearly erased it.
      size: Usually 50 to 90 ft tall, occasionally 120 ft, with a trunk up to 3 ft thick above the swelling.
      leaves: Opposite, 9 to 18 in long, with 7 or 9 thick, distinctly stalked leaflets of 4 to 8 in. They are nearly untoothed and softly hairy beneath.
      flowers: Greenish purple and without petals, on bare twigs from March to May, each tree of one sex.
      fruit: The largest of any native ash, 2 to 3 in long and up to ½ in wide, winged to below the middle of the seed.
      bark: Gray, with shallow, interlacing, somewhat scaly ridges.
      twigs: Thick and densely downy in their first year, with broad, shallowly notched leaf scars.
      habitat: Deep river swamps, sloughs and freshwater tidal forest, often with baldcypress and tupelo.
    similar:
      Fraxinus pennsylvanica: Leaflets are smaller, toothed and barely stalked, and the seeds are about ¼ in wide.
      Fraxinus caroliniana: A small, many-trunked tree with broad, diamond-shaped seeds.
      Toxicodendron vernix: Poison sumac has alternate, hairless leaves on red stalks. Do not touch it.
  - id: 637
    latin: Fraxinus quadrangulata
    name: Blue ash
    states: AL AR GA IA IL IN KS KY MI MO MS OH OK TN VA WI WV
    frequency: occasional
    plant: {habit: tree, form: oval, height_ft: [35, 85], spread: 0.55}
    leaf: {length_in: [7, 14], outline: [lance, ovate], ratio: 2.7, margin: [toothed, fine, coarse], tip: taper, base: oblique, leaflets: [5, 11], leaflet_in: 4, color: green, underside: [green, hairy]}
    flower: {color: [purple, green]}
    fruit: {size_in: 1.4, ratio: 3.4, details: [notched, twisted]}
    bark: {type: scaly, color: light-gray, twig: tan, relief: coarse}
    account:
      look_for: An ash with square twigs, edged by four corky ridges, growing on limestone.
      description: Named for its inner bark, which turns water blue and gave settlers a dye. Huge, centuries-old trees still stand in the horse pastures of the Kentucky Bluegrass, while those on dry bluffs stay small and gnarled. It survives the emerald ash borer better than any other eastern ash, and is often the only one left alive in a woodlot.
      size: Usually 35 to 60 ft tall, sometimes 85 ft, with a trunk 1 to 3 ft thick.
      leaves: Opposite, 7 to 14 in long, with 5 to 11 short-stalked, toothed leaflets of 3 to 5 in, green on both sides, downy along the midrib beneath and a little uneven at the base. They fade to pale yellow.
      flowers: Small and purplish, in April before the leaves. Unlike those of most ashes, each has both male and female parts.
      fruit: Broad, flat and 1 to 2 in long, winged to the base, with a squared or notched tip.
      bark: Light gray, in loose, scaly plates that turn shaggy with age.
      twigs: Stout and orange-tan, the angles sharpest on vigorous shoots, with gray, downy buds.
      habitat: Rocky upland woods, bluffs and glade edges, and sometimes rich valley soil.
    similar:
      Fraxinus americana: Twigs are round, the leaflets whitish beneath, and the bark furrowed in diamonds.
      Fraxinus nigra: A swamp tree with round twigs and stalkless leaflets.
  - id: 638
    latin: Fraxinus velutina
    name: Velvet ash
    other_names: [Arizona ash, Desert ash, Modesto ash]
    synonyms: [Fraxinus pennsylvanica subsp. velutina]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: tree, form: round, height_ft: [20, 50], spread: 0.8}
    leaf: {type: [pinnate, trifoliate], length_in: [3, 10], outline: [lance, elliptic, ovate], ratio: 2.5, margin: [fine, entire, scalloped], tip: [taper, acute], leaflets: [3, 9], leaflet_in: 2.2, color: green, underside: [hairy, green]}
    flower: {color: [yellow-green, green]}
    fruit: {size_in: 0.95, ratio: 5}
    bark: {type: interlacing, color: gray, twig: gray}
    account:
      look_for: A desert streamside tree with small, paired compound leaves that are gray and velvety when young.
      description: The common ash of the Southwest, and a dependable sign of water underground. It grows with sycamore, walnut and cottonwood in canyon bottoms and turns them gold in late fall. Trees vary greatly, from densely downy to smooth and leathery. The Modesto ash of city streets is a cultivated form.
      size: Usually 20 to 40 ft tall, occasionally 50 ft, with a trunk 1 to 2 ft thick.
      leaves: Opposite, 3 to 10 in long, with 3 to 9 firm leaflets, most often 5, each 1 to 3 in long and untoothed or finely toothed toward the tip.
      flowers: Yellowish green, lacking petals, in small downy clusters in March and April.
      fruit: About 1 in long, with a wing roughly as long as the plump seed, in dense bunches on female trees.
      bark: Gray, furrowed into broad, scaly, crisscross ridges.
      twigs: Round and usually felted in their first season.
      habitat: Creeks, springs and washes, mostly at 2,000 to 7,000 ft.
    similar:
      Juglans major: Leaves are alternate and aromatic, with 9 to 15 leaflets.
      Fraxinus anomala: Twigs are square, and most leaves have one rounded blade.
      Fraxinus latifolia: Leaflets are larger, broader and stalkless.
