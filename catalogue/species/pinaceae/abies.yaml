shared:
  plant: {habit: tree, form: spire, density: dense}
  leaf: {type: flat, arrangement: alternate, persistence: evergreen, tip: [round, notched], underside: pale, scent: strong}
  fruit: {type: cone, posture: erect, scales: thin}
  bark: {type: smooth, color: gray}
species:
  - id: 641
    latin: Abies amabilis
    name: Pacific silver fir
    other_names: [Silver fir, Amabilis fir, Lovely fir]
    states: CA OR WA
    frequency: common
    plant: {height_ft: [80, 200], spread: 0.27}
    leaf: {type: [flat, two-ranked], length_in: [0.7, 1.3], color: dark, details: [glossy, banded]}
    fruit: {color: [purple, brown], size_in: 4.5, ratio: 2.1}
    bark: {color: light-gray, twig: gray-brown, details: blisters}
    account:
      look_for: Glossy dark needles, brilliant white beneath, with the upper ones brushed forward to hide the twig.
      description: This fir rules the snowy middle slopes of the Cascades and Olympics and barely reaches California. Few trees bear deeper shade. A flat-topped sapling may wait a century under hemlocks for a gap to open overhead.
      size: Usually 80 to 150 ft tall, at times 200 ft, with a trunk 2 to 4 ft thick.
      leaves: Flat, grooved, notch-tipped needles ¾ to 1¼ in long, smelling of orange peel when crushed.
      flowers: Bright red pollen cones hang beneath the twigs in May and June.
      fruit: Deep purple, barrel-shaped cones 3½ to 6 in long stand at the treetop and fall apart there in autumn.
      bark: Smooth and ash gray with chalky blotches and resin blisters, scaly only on very old trunks.
      twigs: Finely hairy, with small, round, pitchy purple buds.
      habitat: Cool, very wet mountain forest, mostly from 2,000 to 6,000 ft.
    similar:
      Abies grandis: Needles lie in two flat rows, leaving the top of the twig bare.
      Abies procera: Needles are blue-green on both sides and bend upward.
  - id: 642
    latin: Abies balsamea
    name: Balsam fir
    other_names: [Balsam, Canada balsam, Canaan fir]
    states: CT IA MA MD ME MI MN NH NY PA VA VT WI WV
    frequency: common
    plant: {habit: [tree, shrub], height_ft: [35, 80], spread: 0.33, bare_trunk: 0.06}
    leaf: {type: [two-ranked, flat], arrangement: [alternate, opposite], length_in: [0.5, 1.2], color: dark, details: [glossy, banded]}
    fruit: {color: [purple, gray, green, brown], size_in: 2.75, ratio: 2.6}
    bark: {twig: gray, details: blisters}
    account:
      look_for: A steeple-pointed evergreen with soft, flat, fragrant needles and smooth bark dotted with resin blisters.
      description: The scent of the North Woods comes largely from this tree, a favorite for Christmas trees and wreaths. Its seedlings crowd the shade under birch, aspen and spruce, and moose browse them all winter. It is short-lived, often falling to wind, rot or spruce budworm before 100 years.
      size: Commonly 35 to 60 ft tall, occasionally 80 ft, and reduced to a mat on the highest New England summits.
      leaves: Blunt needles ½ to a little over 1 in long, shiny above with two white stripes below. They spread in two rows on shaded branches and curve upward in the sun.
      flowers: Small reddish or yellowish pollen cones cluster under last year's shoots in May and June.
      fruit: Upright, gray-purple or greenish, pitchy cones 2 to 4 in long. The scales drop in fall, leaving a thin spike.
      bark: Thin and dull gray, becoming slightly scaly with age.
      twigs: Smooth, with flat round scars where needles have fallen. Buds are sealed in resin.
      habitat: Cold, moist forests, swamps, lakeshores and mountain slopes up to timberline.
    similar:
      Tsuga canadensis: Needles are shorter and have tiny stalks, and the small cones hang down.
      Picea glauca: Sharp, four-sided needles sit on woody pegs.
      Abies fraseri: Cones are nearly covered by down-turned papery bracts.
  - id: 643
    latin: Abies bracteata
    name: Santa Lucia fir
    other_names: [Bristlecone fir]
    synonyms: [Abies venusta]
    states: CA
    frequency: scarce
    rare: true
    plant: {height_ft: [40, 120], spread: 0.24, bare_trunk: 0.03, details: drooping}
    leaf: {type: [two-ranked, flat], length_in: [1.2, 2.4], tip: [bristle, acute], color: dark, details: [glossy, banded]}
    fruit: {color: [purple, brown], size_in: 3.25, ratio: 1.6, details: [bracts, spiny]}
    bark: {color: red-brown, twig: red-brown}
    account:
      look_for: A needle-thin spire with long, spine-tipped needles and cones that sprout whiskery bristles.
      description: The rarest American fir grows wild only in the Santa Lucia Mountains behind Big Sur. Its lowest branches sweep the ground and its bark is thin, so it survives mainly on crags and in gorges that fire seldom reaches.
      size: Mostly 40 to 100 ft tall, a few 120 ft, with a trunk up to 3 ft thick.
      leaves: Stiff, flat needles 1¼ to 2¼ in long, lustrous above, with two broad white bands underneath.
      flowers: Yellowish pollen cones about 1 in long shed in late April and May.
      fruit: Egg-shaped, purple-brown cones 2½ to 4 in long at the very top, each bristle 1 to 2 in long and often beaded with resin.
      bark: Reddish brown and smooth, slightly fissured at the base.
      twigs: Hairless, with long, pointed, pale buds that are free of pitch.
      habitat: Steep rocky slopes and canyon bottoms, chiefly from 2,000 to 5,000 ft.
    similar:
      Torreya californica: Its sharp needles have narrow, dull lines beneath, and the seeds resemble green olives.
      Pseudotsuga menziesii: Needles are shorter and soft, and the cones hang.
  - id: 644
    latin: Abies concolor
    name: White fir
    other_names: [Concolor fir, Sierra white fir]
    synonyms: [Abies lowiana]
    states: AZ CA CO ID NM NV OR UT WY
    frequency: common
    plant: {height_ft: [60, 200], spread: 0.34}
    leaf: {type: [flat, two-ranked], length_in: [1, 3], tip: [round, acute], color: blue-green, details: [combed, banded]}
    fruit: {color: [yellow-green, purple, brown], size_in: 4, ratio: 2.6}
    bark: {type: furrowed, inner: tan, twig: green, relief: coarse}
    account:
      look_for: Long, soft, pale blue-green needles that spread sideways and curve up like ribs.
      description: The common fir of middle elevations from the southern Rockies to California stands more heat and drought than other western firs. Where fire has been excluded, its saplings form thickets beneath pines and sequoias. Sierra trees grow larger and have greener, flatter sprays, and some botanists rank them as a separate species.
      size: Usually 60 to 130 ft tall, reaching 200 ft in California, with a trunk 2 to 5 ft thick.
      leaves: Flat, mostly blunt needles 1 to 3 in long, waxy on both faces and twisted at the base. They smell of citrus when broken.
      flowers: Yellowish to red pollen cones about ½ in long line the undersides of twigs in May and June.
      fruit: Olive green to purple cones 3 to 5 in long stand on the top branches and shatter in early fall. No bracts show.
      bark: Smooth and whitish on young trunks, later thick, ashy and furrowed, with tan corky layers inside.
      twigs: Yellowish green and nearly hairless, with blunt, resinous buds.
      habitat: Mixed conifer forests and shaded canyons, from about 3,000 ft in the Northwest to 10,000 ft in the Southwest.
    similar:
      Abies magnifica: Has shorter, four-angled needles and dark red-brown bark.
      Abies grandis: Needles are glossy dark green above and lie in flat rows.
      Abies lasiocarpa: Has a far narrower crown and crowded needles about 1 in long.
  - id: 645
    latin: Abies fraseri
    name: Fraser fir
    other_names: [She-balsam, Southern balsam fir]
    states: NC TN VA
    frequency: occasional
    rare: true
    plant: {height_ft: [25, 70], spread: 0.4}
    leaf: {type: [flat, two-ranked], length_in: [0.5, 1], color: dark, details: [glossy, banded, combed]}
    fruit: {color: [purple, brown], size_in: 2, ratio: 1.7, details: bracts}
    bark: {color: gray-brown, twig: tan, details: blisters}
    account:
      look_for: A fragrant fir of the highest southern peaks, with purple cones shingled in pale, down-turned bracts.
      description: Wild stands cap only a few summits, including Mount Mitchell, Roan Mountain and the crest of the Smokies. An introduced insect, the balsam woolly adelgid, killed most of the old trees, and young thickets now rise among their gray snags. Millions are farmed as Christmas trees.
      size: Generally 25 to 50 ft tall, rarely 70 ft.
      leaves: Flat, round-tipped needles ½ to 1 in long, densely set, deep green with two silver bands below.
      flowers: Reddish yellow pollen cones open from mid-May into June.
      fruit: Erect cones 1½ to 2½ in long that crumble on the tree in September and October.
      bark: Thin and gray-brown, bulging with resin blisters and often coated in moss.
      twigs: Pale yellow-brown, with short reddish hairs.
      habitat: Foggy mountaintops above about 4,500 ft, mixed with red spruce or in pure stands above 6,000 ft.
    similar:
      Picea rubens: Has prickly, four-sided needles and hanging cones.
      Abies balsamea: Cone bracts are hidden or barely show. It comes south only to northern Virginia.
  - id: 646
    latin: Abies grandis
    name: Grand fir
    other_names: [Lowland white fir, Giant fir]
    states: CA ID MT OR WA
    frequency: common
    plant: {height_ft: [100, 250], spread: 0.27}
    leaf: {type: [two-ranked, flat], arrangement: [alternate, opposite], length_in: [0.8, 2.25], color: dark, details: [glossy, banded]}
    fruit: {color: [yellow-green, green, brown, purple], size_in: 3.25, ratio: 2.5}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: brown}
    account:
      look_for: Shiny needles of alternating lengths, spread in two rows so flat that the spray looks pressed.
      description: The only true fir of the northwestern lowlands is also common inland, from the east slope of the Cascades to western Montana. It grows fast, usually mixed with Douglas-fir, and its crown becomes rounded or forked with age. In Oregon and Idaho it blends with white fir.
      size: Often 100 to 180 ft tall, up to 250 ft near the coast, with a trunk 2 to 5 ft thick.
      leaves: Notched needles mostly 1 to 2 in long, grooved and dark green above, with two white stripes beneath. Their scent suggests grapefruit.
      flowers: Yellowish pollen cones crowd the lower side of the shoots from April to June.
      fruit: Greenish or purple-tinged, upright cylinders 2 to 4½ in long, high in the crown. They break up in fall, so whole ones are found only where squirrels cut them.
      bark: Gray and blistered in youth, dividing into flat brown ridges that are purplish red within.
      twigs: Olive to light brown, in opposite pairs, with rounded buds.
      habitat: River bottoms, valleys and moist mountain slopes, from sea level to about 6,000 ft.
    similar:
      Abies amabilis: A row of forward-pointing needles covers the top of the twig.
      Abies concolor: Needles are dull blue-green above and curve upward.
      Tsuga heterophylla: Needles are under 1 in long, and the treetop droops.
  - id: 647
    latin: Abies lasiocarpa
    name: Subalpine fir
    other_names: [Alpine fir, Corkbark fir, Rocky Mountain fir]
    synonyms: [Abies bifolia, Abies arizonica]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: [tree, shrub], height_ft: [20, 120], spread: 0.18, bare_trunk: 0.03}
    leaf: {length_in: [0.6, 1.4], color: blue-green, details: [combed, banded]}
    fruit: {color: [purple, gray, brown], size_in: 3.25, ratio: 2.5}
    bark: {color: light-gray, twig: gray-brown, details: blisters}
    account:
      look_for: An extremely narrow, sharp spire of short, stiff branches with upswept blue-green needles.
      description: The steeple shape of this fir sheds snow, and is part of nearly every high meadow view in the Rockies and Cascades. It usually grows with Engelmann spruce. Low branches pinned down by drifts take root and surround the parent with a ring of offspring, and at timberline it shrinks to a wind-clipped hedge.
      size: Typically 40 to 80 ft tall, sometimes 120 ft, with a trunk 1 to 2 ft thick.
      leaves: Flat, blunt, crowded needles about 1 in long, with one whitish band on top and two beneath.
      flowers: Bluish pollen cones appear in June and early July, as the snow melts.
      fruit: Dark purple cones 2½ to 4 in long stand in clusters near the tip, glistening with pitch. They ripen brown, and only their central spikes remain by winter.
      bark: Silvery gray and smooth, with resin blisters, becoming fissured on old trunks. In Arizona and New Mexico it is often creamy, soft and corky.
      twigs: Stout and slightly hairy, bearing flat, circular needle scars.
      habitat: Cold, snowy forest up to treeline, from about 4,000 ft in Washington to 12,000 ft in Colorado.
    similar:
      Picea engelmannii: Has sharp, square needles, flaky bark and hanging cones.
      Abies concolor: Needles are about twice as long and more widely spaced.
      Abies amabilis: Needles are glossy green above, without a white band.
  - id: 648
    latin: Abies magnifica
    name: Red fir
    other_names: [California red fir, Shasta red fir, Silvertip]
    states: CA NV OR
    frequency: common
    plant: {height_ft: [70, 200], spread: 0.25, bare_trunk: 0.25, details: layered}
    leaf: {type: [four-sided, flat], length_in: [0.75, 1.4], tip: [round, acute], color: blue-green, details: combed}
    fruit: {color: [brown, purple, yellow-green], size_in: 7, ratio: 2.2}
    bark: {type: furrowed, color: red-brown, inner: red, twig: tan, relief: coarse}
    account:
      look_for: Dark red-brown trunks and orderly, snowflake-like sprays of short, upcurved blue-green needles.
      description: This stately fir forms dim, nearly pure forests where the Sierra Nevada snowpack lies deepest. Chartreuse wolf lichen coats the trunks down to about the level of the winter snow. New growth is silvery, which gives young trees the name silvertip.
      size: Usually 70 to 160 ft tall, reaching 200 ft, with a trunk 3 to 6 ft thick.
      leaves: Four-angled, ungrooved needles ¾ to 1⅓ in long, bent at the base like a hockey stick.
      flowers: Deep reddish purple pollen cones shed in June.
      fruit: The largest of American fir cones, 6 to 8 in long, upright and barrel-shaped, ripening from yellow-green or purple to brown. Bracts are hidden, except in the Shasta form of the north and far south.
      bark: Chalky on saplings, becoming deeply ridged and wine red where broken.
      twigs: Yellowish brown and rusty-haired when new, branching in exact pairs.
      habitat: High slopes and plateaus, from about 5,000 to 9,000 ft.
    similar:
      Abies concolor: Needles are longer and flat, and broken bark is tan inside.
      Abies procera: Needles are grooved on top, and long bracts almost cover the cone.
  - id: 649
    latin: Abies procera
    name: Noble fir
    synonyms: [Abies nobilis]
    states: CA OR WA
    frequency: common
    plant: {form: columnar, height_ft: [100, 260], spread: 0.22, bare_trunk: 0.42}
    leaf: {type: [flat, four-sided], length_in: [0.75, 1.4], color: blue, details: [combed, banded]}
    fruit: {color: [tan, purple, green, brown], size_in: 5.5, ratio: 2.3, details: bracts}
    bark: {type: plated, color: gray-brown, inner: red-brown, twig: red-brown}
    account:
      look_for: Stiff, silvery blue needles combed upward from the twig, and big upright cones wrapped in pointed bracts.
      description: The largest of the true firs lifts a short, domed crown on a long, clean column of trunk. It needs more light than its relatives and springs up after fire or windstorm. The rigid, long-lasting boughs are much used for wreaths.
      size: Commonly 100 to 200 ft tall, exceptionally 260 ft, with a trunk 3 to 6 ft thick.
      leaves: Needles about 1 in long, whitened on both sides and grooved above. Each runs along the twig briefly before curving away.
      flowers: Crimson pollen cones hang in dense clusters in June.
      fruit: Cones 4 to 7 in long, their purplish scales nearly hidden by straw-colored bracts that fold downward. They ripen olive brown.
      bark: Purplish gray and blistered, later cracking into long, flat rectangles.
      twigs: Reddish brown and finely downy.
      habitat: Moist slopes of the Cascades and higher Coast Range peaks, mostly from 3,000 to 5,500 ft.
    similar:
      Abies magnifica: Needles have a ridge on top rather than a groove, and more of the cone's scales show.
      Abies amabilis: Needles are shiny green above, and the purple cones are smooth.
