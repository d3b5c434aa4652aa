shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, base: wedge, veins: straight, stalk: 0.15, color: dark, details: clustered}
  flower: {color: [cream, yellow, yellow-green]}
  fruit: {type: plume, color: [white, tan], cluster: axil, details: [hairy, twisted]}
species:
  - id: 761
    latin: Cercocarpus betuloides
    name: Birchleaf mountain-mahogany
    other_names: [California mountain-mahogany, Birchleaf cercocarpus, Hardtack]
    synonyms: [Cercocarpus montanus var. glaber]
    states: AZ CA OR
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 30], spread: 0.75}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.5, 2.5], outline: [obovate, elliptic], ratio: 1.6, margin: [toothed, fine], tip: [round, acute], underside: [pale, hairy, white-felt]}
    fruit: {size_in: 2.75}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Small, straight-veined evergreen leaves, smooth-edged below the middle and toothed above, with curling feathery seed tails.
      description: A tall, open member of the chaparral whose wand-like branches rise above the scrub oaks. In late summer the backlit plumes make the whole plant glow silver. The reddish wood is extremely hard.
      size: Usually 5 to 15 ft tall, becoming a 30 ft tree in canyons.
      leaves: Firm, wedge-based and ½ to 2½ in long, dark green above and paler, often downy or felted, beneath.
      flowers: Creamy cups ¼ in wide, full of stamens but lacking petals, in small bunches from March to May.
      fruit: One slim, hard seed with a silky, spiraling tail 2 to 3½ in long.
      bark: Smooth and gray, breaking into small scales on old trunks.
      twigs: Reddish when new, later studded with short leafy spurs.
      habitat: Dry slopes and washes in chaparral and oak or pine woodland, up to about 8,000 ft.
    similar:
      Cercocarpus ledifolius: Leaves are narrow, untoothed and rolled under.
      Cercocarpus montanus: Thinner, more coarsely toothed leaves drop in winter.
      Ceanothus cuneatus: Small wedge-shaped leaves are opposite, and the fruit is a horned capsule.
  - id: 762
    latin: Cercocarpus breviflorus
    name: Hairy mountain-mahogany
    other_names: [Hairy cercocarpus, Wright's mountain-mahogany]
    synonyms: [Cercocarpus montanus var. paucidentatus]
    states: AZ NM TX
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 16], spread: 0.8, density: sparse}
    leaf: {persistence: [evergreen, deciduous], length_in: [0.3, 1], outline: [oblanceolate, obovate, elliptic], ratio: 2.3, margin: [entire, toothed], tip: [round, acute], color: gray-green, underside: [hairy, pale], details: [clustered, rolled]}
    fruit: {size_in: 1.25}
    bark: {type: scaly, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Tiny, softly hairy gray-green leaves with at most a few teeth at the very tip.
      description: The mountain-mahogany of the borderland ranges, from central Arizona to the Trans-Pecos. It is a thin-crowned, steeply branched shrub that keeps most of its leaves through winter, when deer browse it heavily.
      size: About 5 to 10 ft tall, sometimes a crooked tree of 16 ft.
      leaves: Bunched on spurs, ⅓ to 1 in long and tapered to the base, with edges slightly turned under and three to five pairs of raised veins beneath.
      flowers: Inconspicuous yellowish tubes about ¼ in long, in spring and often again after summer rains.
      fruit: A narrow seed with a white-feathered tail only 1 to 1½ in long.
      bark: Thin and gray-brown, finely scaly in age.
      twigs: Rigid, red-brown and hairy at first.
      habitat: Dry, rocky, often limestone slopes with oaks, pinyon and juniper, from about 4,500 to 8,500 ft.
    similar:
      Cercocarpus montanus: Leaves are broader and coarsely toothed around the outer half, and the plumes are twice as long.
      Ceanothus pauciflorus: Its small gray leaves are opposite.
  - id: 763
    latin: Cercocarpus intricatus
    name: Littleleaf mountain-mahogany
    other_names: [Dwarf mountain-mahogany]
    synonyms: [Cercocarpus ledifolius var. intricatus]
    states: AZ CA CO NM NV UT WY
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [2, 8], spread: 1.2, density: dense, thorns: sometimes}
    leaf: {type: [simple, heath], length_in: [0.2, 0.7], outline: linear, ratio: 7, margin: entire, tip: acute, veins: faint, stalk: 0.05, underside: [hairy, white-felt], scent: faint, details: [rolled, clustered]}
    flower: {color: [cream, yellow, pink]}
    fruit: {size_in: 1.25}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: A rigid, tangled shrub rooted in bare rock, with leaves rolled so tightly that they look like needles.
      description: This is curl-leaf mountain-mahogany's smaller, more drought-hardy relative. It grows very slowly from cracks in sandstone domes and limestone cliffs, often taking the shape of a natural bonsai.
      size: Commonly 2 to 5 ft tall, rarely 8 ft.
      leaves: Evergreen, leathery, dark and about ¼ to ⅔ in long, the edges curled under to the midrib and nearly hiding the hairy underside.
      flowers: Minute, petal-less and cream or pinkish, tucked among the leaves from April to June.
      fruit: A small hard seed trailing a twisted plume 1 to 1¾ in long.
      bark: Gray and smooth, fissured only at the gnarled base.
      twigs: Short, pale and interlocking, sometimes almost spine-tipped.
      habitat: Slickrock, canyon rims and desert mountain ledges, from about 4,000 to 9,000 ft.
    similar:
      Cercocarpus ledifolius: Larger, with lance-shaped leaves whose undersides show plainly.
      Coleogyne ramosissima: Leaves and twigs are opposite, and the fruit has no plume.
  - id: 764
    latin: Cercocarpus ledifolius
    name: Curl-leaf mountain-mahogany
    other_names: [Curlleaf cercocarpus, Desert mountain-mahogany]
    states: AZ CA CO ID MT NV OR UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], form: spreading, height_ft: [6, 40], spread: 1.05, stems: 3, details: crooked}
    leaf: {length_in: [0.5, 1.5], outline: [lance, elliptic, linear], ratio: 3.6, margin: entire, tip: acute, veins: faint, underside: [white-felt, hairy, rusty], scent: faint, details: [rolled, glossy, clustered]}
    fruit: {size_in: 2.5}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: A gnarled little evergreen tree with narrow, leathery leaves whose smooth edges curl under.
      description: On high, dry ridges of the Great Basin and northern Rockies this tree forms open, dark groves that resemble old orchards. It can live for many centuries, and its wood is dense enough to sink in water. Deer, elk and bighorn sheep prune the crowns flat underneath as high as they can reach.
      size: Usually 6 to 20 ft tall, occasionally 40 ft, with one or several leaning trunks.
      leaves: Clustered on spurs, ½ to 1½ in long and pointed at both ends. They are shiny, dark and slightly resinous above, with pale or tawny wool and a strong midrib beneath.
      flowers: Small, stalkless, yellowish trumpets without petals, one to three together from April to June.
      fruit: A hard seed tipped with a feathery tail 2 to 3 in long, which coils as it dries and helps drill the seed into the soil.
      bark: Pale gray and smooth in youth, becoming thick, red-brown to gray and deeply furrowed.
      twigs: Stiff, reddish and briefly hairy, ringed with crowded leaf scars.
      habitat: Rocky slopes and rims between the sagebrush and the conifer forest, mostly from 4,000 to 10,000 ft.
    similar:
      Cercocarpus intricatus: A low shrub with needle-thin leaves under ¾ in long.
      Cercocarpus montanus: Leaves are broad, toothed and shed in fall.
  - id: 765
    latin: Cercocarpus montanus
    name: Alderleaf mountain-mahogany
    other_names: [True mountain-mahogany, Alderleaf cercocarpus]
    synonyms: [Cercocarpus parvifolius]
    states: AZ CO ID KS MT NE NM NV OK OR SD TX UT WY
    frequency: common
    caution:
      animals: The leaves can release cyanide and sometimes poison cattle and sheep.
    plant: {habit: [shrub, tree], form: upright, height_ft: [3, 15], spread: 0.95}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.4, 2], outline: [obovate, ovate, wedge], ratio: 1.5, margin: [toothed, coarse, scalloped], tip: round, color: gray-green, underside: [hairy, white-felt, pale], autumn: yellow}
    flower: {color: [cream, yellow-green, pink]}
    fruit: {size_in: 2.5}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Small wedge-based leaves with pleat-like veins and coarse outer teeth, among fuzzy corkscrew seed tails.
      description: This shrub covers the dry foothills and hogbacks of the central and southern Rockies, often in nearly pure stands. Drab for much of the year, it looks frosted when the plumes ripen. It is a staple winter browse for mule deer and resprouts after fire.
      size: Mostly 3 to 8 ft tall, rarely a 15 ft tree.
      leaves: Alternate or bunched, about ½ to 2 in long, dull green above and whitish-hairy below. They yellow and drop in fall, but may linger in the far south.
      flowers: Slender greenish tubes flaring into a pinkish or cream cup about ¼ in wide, in May and June.
      fruit: Seed-like, with a twisted silvery plume 2 to 3 in long, from August into fall.
      bark: Gray to brown, thin and mostly unbroken.
      twigs: Straight and red-brown, with stubby side spurs.
      habitat: Stony slopes, mesas and bluffs, from about 4,000 to 9,500 ft.
    similar:
      Amelanchier utahensis: Leaves are flatter and longer-stalked, with white-petaled flowers and berries.
      Cercocarpus ledifolius: Evergreen leaves are narrow and untoothed.
      Holodiscus discolor: Branches end in sprays of tiny cream flowers that dry brown.
  - id: 766
    latin: Cercocarpus traskiae
    name: Catalina mountain-mahogany
    other_names: [Catalina Island mountain-mahogany, Catalina cercocarpus]
    synonyms: [Cercocarpus betuloides var. traskiae]
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 25], spread: 0.85, stems: 2}
    leaf: {length_in: [1, 2.5], outline: [elliptic, ovate, obovate, round], ratio: 1.5, margin: [toothed, scalloped, entire], tip: [round, acute], base: round, underside: white-felt, details: [rolled, glossy]}
    fruit: {size_in: 2.25}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Thick, deeply veined evergreen leaves with dense white felt beneath, on Santa Catalina Island.
      description: One of the rarest trees in North America, with only a handful of pure wild adults left in a single gully. Blanche Trask found it in 1897. Introduced goats, pigs and deer nearly destroyed it, and the survivors are now fenced.
      size: A small, often leaning tree of 10 to 25 ft.
      leaves: Leathery, oval and 1 to 2½ in long, shiny above, with low teeth toward the tip that the rolled edge may conceal.
      flowers: Woolly, cream-colored cups with many stamens and no petals, clustered at the leaf bases in March and April.
      fruit: A silky seed bearing a curved plume about 2 to 2½ in long.
      bark: Grayish brown, smooth at first and roughened by shallow cracks in age.
      twigs: Stout and reddish under a woolly coat.
      habitat: The steep, rocky sides of one dry canyon, in coastal sage scrub.
    similar:
      Cercocarpus betuloides: Leaves are thinner and only lightly hairy beneath, never white-felted.
