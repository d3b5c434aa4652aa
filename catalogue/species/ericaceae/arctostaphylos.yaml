shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: entire, veins: faint}
  flower: {color: [white, pink], type: urn, size_in: 0.27, cluster: panicle, petals: 5, posture: hanging}
  fruit: {type: berry, also: dry, ratio: 0.8, cluster: raceme, count: 5}
  bark: {type: smooth, color: red-brown}
species:
  - id: 259
    latin: Arctostaphylos canescens
    name: Hoary manzanita
    other_names: [Sonoma manzanita]
    states: CA OR
    frequency: occasional
    plant: {habit: shrub, form: bushy, height_ft: [2, 8], spread: 1.3, details: crooked}
    leaf: {length_in: [1, 2], outline: [ovate, elliptic, round], ratio: 1.6, tip: [acute, round], base: round, stalk: 0.18, color: gray-green, underside: [hairy, white-felt]}
    flower: {color: [pink, white]}
    fruit: {color: [red-brown, tan], size_in: 0.3, details: hairy}
    bark: {twig: light-gray}
    account:
      look_for: A pale, ashy manzanita whose leaves and twigs are coated in soft, short, white down.
      description: The velvety new growth makes this shrub look frosted against its dark stems. It has no burl at the base, so fire kills it outright and the stand starts over from seed buried in the soil.
      size: Mostly 2 to 6 ft tall, sometimes 8 ft, and broader than high.
      leaves: Alternate, oval and untoothed, 1 to 2 in long, held upright and equally gray on both faces. Old leaves lose some of their fuzz.
      flowers: Pink or white urns a little over ¼ in long, in compact, drooping clusters set among leaflike bracts, from January to May.
      fruit: A flattened, brownish, mealy berry about ⅓ in wide, usually downy.
      bark: Polished and deep red, approaching purple on old stems.
      twigs: Closely white-felted, without any long bristles.
      habitat: Ridgetop chaparral and open forest on poor, rocky soil in the Coast Ranges and Klamath Mountains.
    similar:
      Arctostaphylos viscida: Leaves are whitened by wax instead of hair, and the flower stalks are sticky.
      Arctostaphylos columbiana: Twigs carry long, spreading white bristles.
      Arctostaphylos glandulosa: Many stems rise from a swollen woody burl.
  - id: 260
    latin: Arctostaphylos columbiana
    name: Hairy manzanita
    other_names: [Bristly manzanita, Columbia manzanita]
    states: CA OR WA
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1.1, details: crooked}
    leaf: {length_in: [1, 2.5], outline: [elliptic, ovate], ratio: 2, tip: acute, base: wedge, stalk: 0.15, color: gray-green, underside: [hairy, pale]}
    fruit: {color: [red-brown, red], size_in: 0.35}
    bark: {twig: gray}
    account:
      look_for: Gray-green leaves and bristly white-haired twigs on an upright shrub with smooth maroon limbs.
      description: This is the usual tall manzanita west of the Cascade crest, and the only one around Puget Sound. It needs full sun, springing up on road cuts, burns and clearcuts and dying out as conifers close over it.
      size: Commonly 3 to 10 ft tall, reaching 15 ft, from a single base with no burl.
      leaves: Alternate, pointed ovals 1 to 2½ in long, dull and finely hairy on both sides, with smooth edges.
      flowers: White to shell pink and ¼ in long, hanging in short, leafy-bracted bunches from March to May.
      fruit: Shaped like a tiny flattened apple, about ⅓ in wide, and coppery red by late summer.
      bark: Dark reddish brown, flaking thinly to a sleek surface.
      twigs: Densely gray-downy, with longer stiff hairs that are sometimes sticky.
      habitat: Rocky balds, old dunes, lava flows and forest openings from the coast to the western Cascades.
    similar:
      Arctostaphylos patula: Rounder leaves are bright green and hairless.
      Arbutus menziesii: A tree with glossy leaves twice as long and rough-skinned berries.
  - id: 261
    latin: Arctostaphylos glandulosa
    name: Eastwood's manzanita
    other_names: [Eastwood manzanita]
    states: CA OR
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [3, 10], spread: 1.5, stems: 9, density: dense, details: crooked}
    leaf: {length_in: [0.8, 1.8], outline: [elliptic, ovate], ratio: 1.8, margin: [entire, fine], tip: acute, base: round, stalk: 0.2, color: gray-green, underside: [hairy, green, pale]}
    fruit: {color: [red-brown, red], size_in: 0.32}
    bark: {twig: gray-brown}
    account:
      look_for: Many crooked red stems rising from a broad, knobby burl, with dull leaves and hairy, often sticky twigs.
      description: The most widespread of the manzanitas that resprout after fire. The woody platform at ground level outlives burn after burn and may grow several feet across. Leaf color and hairiness vary greatly, even on one hillside.
      size: A dense, rounded bush 3 to 10 ft tall.
      leaves: Alternate, stiff and about ¾ to 1¾ in long, green to grayish, alike on both faces and often slightly raspy. Sprout leaves may be toothed.
      flowers: Waxy white urns about ¼ in long, in branched, nodding clusters between January and April.
      fruit: Reddish brown, somewhat flattened and about ⅓ in wide, tacky on some plants.
      bark: Smooth and dark red, never hanging in gray shreds.
      twigs: Covered in short hairs, commonly mixed with longer gland-tipped ones.
      habitat: Chaparral and dry pine woods in the coastal mountains, from southwestern Oregon to the Mexican border.
    similar:
      Arctostaphylos glauca: Taller and without a burl, with waxy, hairless leaves and much larger fruit.
      Arctostaphylos tomentosa: Leaves are shiny above and woolly below, and old bark is gray and shreddy.
  - id: 262
    latin: Arctostaphylos glauca
    name: Bigberry manzanita
    other_names: [Greatberry manzanita]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 22], spread: 1.1, stems: 2, details: crooked}
    leaf: {length_in: [1, 2], outline: [ovate, elliptic, round], ratio: 1.5, margin: [entire, fine], tip: [round, acute], base: round, stalk: 0.28, color: blue-green, underside: pale}
    flower: {size_in: 0.33}
    fruit: {color: [red-brown, brown], size_in: 0.55, ratio: 1, count: 3}
    bark: {twig: green}
    account:
      look_for: A tall manzanita with chalky blue-gray leaves and sticky, marble-sized fruit.
      description: Where chaparral has long escaped fire, this shrub becomes a small tree with a short, muscular trunk. It cannot resprout, having no burl. Old limbs often show ribbons of living red bark winding over dead gray wood.
      size: Usually 6 to 15 ft tall, and sometimes more than 20 ft.
      leaves: Alternate, hairless and waxy on both sides, 1 to 2 in long, with a rounded or slightly heart-shaped base. Only young plants have toothed edges.
      flowers: White or blushed urns about ⅓ in long, opening early, from December to March.
      fruit: Round, gummy and ½ in or more across, with a thin leathery coat over one solid stone.
      bark: Sleek and dark purplish red, shedding small curls in early summer.
      twigs: Pale green and usually hairless, with a bloom that rubs off.
      habitat: Dry, rocky slopes and desert-edge woodland from Mount Diablo south, mostly below 5,000 ft.
    similar:
      Arctostaphylos viscida: Fruit is only about ¼ in wide; it grows mainly in the Sierra foothills and northward.
      Arctostaphylos glandulosa: A lower shrub with hairy twigs and many stems from a burl.
  - id: 263
    latin: Arctostaphylos manzanita
    name: Common manzanita
    other_names: [Parry manzanita, Big manzanita]
    synonyms: [Arctostaphylos elegans]
    states: CA
    frequency: common
    plant: {habit: [shrub, tree], form: upright, height_ft: [6, 26], spread: 1, stems: 3, details: crooked}
    leaf: {length_in: [1, 2], outline: [ovate, elliptic, oblong], ratio: 1.5, tip: [acute, round], base: round, stalk: 0.24, color: green, underside: green}
    flower: {size_in: 0.3}
    fruit: {color: [red-brown, red, white], size_in: 0.42}
    bark: {twig: red-brown}
    account:
      look_for: A treelike manzanita of northern California foothills, with long, twisting mahogany limbs and plain green leaves.
      description: Often found standing alone among blue oaks and gray pines, where it has room to develop an open, sculptural crown. Its winter bloom is a mainstay for Anna's hummingbirds and early bumblebees. Most plants lack a burl.
      size: Typically 6 to 15 ft tall, with old individuals topping 25 ft.
      leaves: Alternate, broadly oval and untoothed, 1 to 2 in long, bright or slightly dull green and turned edgewise to the sun.
      flowers: White or pale pink urns nearly ⅓ in long, in generous, drooping, branched clusters from January to March.
      fruit: A smooth little apple up to ½ in wide, whitish at first and ripening deep red-brown.
      bark: Rich red-brown and glassy smooth, briefly greenish after the yearly peel.
      twigs: Bald or minutely downy, and seldom sticky.
      habitat: Oak woodland, chaparral and lower pine forest in the North Coast Ranges and Sierra Nevada, mainly below 5,000 ft.
    similar:
      Arctostaphylos viscida: Foliage is strikingly whitish, and the flower stalks are gummy.
      Arctostaphylos patula: A low, spreading shrub of higher ground, with golden glands on its twigs.
  - id: 264
    latin: Arctostaphylos myrtifolia
    name: Ione manzanita
    states: CA
    frequency: scarce
    rare: true
    plant: {habit: shrub, form: mound, height_ft: [1, 4], spread: 1.7, density: dense}
    leaf: {length_in: [0.25, 0.75], outline: [elliptic, ovate], ratio: 2, tip: [acute, bristle], base: wedge, stalk: 0.14, color: green, underside: green, details: glossy}
    flower: {size_in: 0.17, cluster: raceme, count: 5}
    fruit: {color: [green, brown], size_in: 0.15, ratio: 1, count: 3}
    bark: {twig: red}
    account:
      look_for: A low, olive green, heathlike manzanita with tiny pointed leaves, on bare white and rusty clay near Ione.
      description: This federally threatened shrub grows only on an ancient, intensely acid soil in Amador and Calaveras counties, where it forms nearly pure stands. Mining and a root disease carried in mud are killing it, so stay on roads and clean your boots.
      size: From 1 to 4 ft tall, with spreading lower branches.
      leaves: Alternate, shiny and narrowly elliptic, only ¼ to ¾ in long, each ending in a fine point.
      flowers: Very small white or pinkish urns, a few to a cluster, in January and February.
      fruit: Greenish, thin-skinned and about ⅛ in wide, soon breaking apart and dropping.
      bark: Red and smooth, with a grayish, waxy film in patches.
      twigs: Thin and reddish, set with short, gland-tipped hairs.
      habitat: Open chaparral on outcrops of the Ione Formation, in the lowest Sierra Nevada foothills.
    similar:
      Arctostaphylos viscida: Much taller, with round, whitish leaves an inch or more long.
  - id: 265
    latin: Arctostaphylos nevadensis
    name: Pinemat manzanita
    states: CA NV OR WA
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.5, 2], spread: 3.5, density: dense}
    leaf: {length_in: [0.5, 1.25], outline: [elliptic, obovate, oblanceolate], ratio: 2, tip: [acute, bristle], base: wedge, stalk: 0.18, color: green, underside: green, details: glossy}
    flower: {cluster: raceme, count: 7}
    fruit: {color: [red-brown, red, brown], size_in: 0.27, count: 4}
    bark: {twig: red-brown}
    account:
      look_for: A shin-high mountain carpet of red stems and bright green leaves, each tipped with a tiny point.
      description: This ground-hugging manzanita pours over granite boulders and spreads beneath lodgepole pine and red fir, rooting as it goes. It spends half the year under snow and flowers soon after the thaw.
      size: About 6 to 18 in tall, rarely 2 ft, in mats several yards across.
      leaves: Alternate, leathery and untoothed, ½ to 1¼ in long, standing upright and nearly the same shiny green on both sides.
      flowers: Mostly white urns ¼ in long, in small, tight, unbranched clusters from May to July.
      fruit: A smooth, dull, brownish red to brown berry about ¼ in wide, eaten by grouse and chipmunks.
      bark: Deep red and smooth on the gnarled, trailing main stems.
      twigs: Finely downy and turned up at the ends.
      habitat: Rocky openings and thin conifer forest in the Sierra Nevada, Klamath Mountains and Cascades, up to about 10,000 ft.
    similar:
      Arctostaphylos uva-ursi: Leaves are round-tipped and paler beneath, and the fruit is bright red.
      Arctostaphylos patula: Stands waist high or more, with larger, rounder leaves.
  - id: 266
    latin: Arctostaphylos patula
    name: Greenleaf manzanita
    states: AZ CA CO MT NM NV OR UT WA
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [3, 7], spread: 1.7, density: dense, details: crooked}
    leaf: {length_in: [1, 2.5], outline: [ovate, round, elliptic], ratio: 1.3, tip: [round, acute], base: round, stalk: 0.28, color: yellow-green, underside: green, details: glossy}
    flower: {color: [pink, white]}
    fruit: {color: [brown, red-brown, black, green], size_in: 0.37}
    bark: {twig: tan}
    account:
      look_for: Round, shiny, bright green leaves held on edge above smooth red branches, in mountain brushfields.
      description: The common manzanita of western pine forests, from the Sierra Nevada and Cascades to the Utah plateaus. Its seeds wait in the soil for decades until fire wakes them, after which it can blanket whole slopes. Branches pressed down by snow take root.
      size: Generally 3 to 7 ft tall and considerably wider.
      leaves: Alternate, thick, hairless and untoothed, 1 to 2½ in long and nearly as wide, with no difference between the two faces.
      flowers: Pink urns about ¼ in long, dangling in branched clusters from April to June, sometimes beside lingering snow.
      fruit: A flattened, smooth berry about ⅜ in wide that turns from green to chestnut brown or nearly black and feeds bears and coyotes.
      bark: Glossy red-brown, scaling off in paper-thin flakes.
      twigs: Covered with minute, glistening golden glands.
      habitat: Old burns, dry slopes and open conifer forest, from about 2,500 to 10,000 ft.
    similar:
      Arctostaphylos pungens: Leaves are smaller, narrower and sharp-tipped, on gray-downy twigs.
      Ceanothus velutinus: Varnished, aromatic leaves are finely toothed, with three main veins.
      Arctostaphylos nevadensis: Forms a mat below knee height, with leaves about half the size.
  - id: 267
    latin: Arctostaphylos pringlei
    name: Pringle manzanita
    other_names: [Pink-bract manzanita]
    synonyms: [Arctostaphylos drupacea]
    states: AZ CA NV UT
    frequency: occasional
    plant: {habit: shrub, form: upright, height_ft: [4, 15], spread: 1, details: crooked}
    leaf: {length_in: [1, 2], outline: [ovate, elliptic, round], ratio: 1.5, tip: [acute, round], base: round, stalk: 0.2, color: gray-green, underside: [hairy, pale]}
    flower: {color: [pink, white], size_in: 0.3, cluster: raceme}
    fruit: {color: [red, red-brown], size_in: 0.35, ratio: 1, details: hairy}
    bark: {twig: tan}
    account:
      look_for: A gray-leaved manzanita that is sticky with hairs, its rosy flowers set among bright pink bracts.
      description: An erect shrub of the mountains of Arizona and southern California. Unlike other manzanitas, which carry next year's flower buds for months, it forms them in spring just before they open. There is no burl.
      size: Usually 4 to 10 ft tall, at times 15 ft.
      leaves: Alternate, broadly oval and smooth-edged, 1 to 2 in long, grayish and a little rough or clammy on both surfaces.
      flowers: Rose-pink urns almost ⅓ in long on sticky pink stalks, from April to June. The thin colored bracts fall soon afterward.
      fruit: Round, reddish and about ⅓ in wide, coated in gland-tipped hairs.
      bark: Dull red-brown and smooth all the way to the base.
      twigs: Thickly set with spreading, gummy hairs that catch dust.
      habitat: Upper chaparral and dry, open pine forest, between about 4,000 and 8,000 ft.
    similar:
      Arctostaphylos pungens: Narrower leaves are green and not sticky, and it blooms weeks earlier.
      Arctostaphylos glauca: Waxy leaves and twigs are hairless, and the fruit is larger.
  - id: 268
    latin: Arctostaphylos pungens
    name: Pointleaf manzanita
    other_names: [Mexican manzanita, Pingüica]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [3, 12], spread: 1.4, density: dense, details: crooked}
    leaf: {length_in: [0.6, 1.5], outline: [elliptic, lance, oblanceolate], ratio: 2.2, tip: [acute, bristle], base: wedge, stalk: 0.2, color: green, underside: [green, hairy]}
    flower: {cluster: raceme, size_in: 0.25}
    fruit: {color: [red-brown, orange, red], size_in: 0.27}
    bark: {twig: light-gray}
    account:
      look_for: Small, upright green leaves tapering to a sharp point, on crooked mahogany stems in southwestern chaparral.
      description: The manzanita that hikers meet around Sedona, Zion and the Arizona sky islands, often in thickets with scrub oak. Low limbs root where they touch the ground, and an old plant may die in the middle while spreading outward.
      size: Most are 3 to 6 ft tall; a few reach 12 ft.
      leaves: Alternate, leathery and narrowly elliptic, up to 1½ in long, untoothed, faintly downy when new and later shiny.
      flowers: White or pink-tinged urns ¼ in long, in short, ball-like clusters from February to April.
      fruit: Smooth and about ¼ in wide, passing from orange to brownish red by early summer.
      bark: Dark red and polished, often streaked with dead gray wood.
      twigs: Grayish with fine close hair, and not at all sticky.
      habitat: Gravelly slopes and ridges in chaparral, pinyon and oak woodland, from about 3,000 to 8,000 ft.
    similar:
      Arctostaphylos patula: Leaves are larger and nearly round, and the flower clusters branch freely.
      Arctostaphylos pringlei: Broader gray leaves, twigs and fruit are all sticky-hairy.
  - id: 269
    latin: Arctostaphylos tomentosa
    name: Woollyleaf manzanita
    other_names: [Shaggy-barked manzanita]
    states: CA
    frequency: occasional
    plant: {habit: shrub, form: mound, height_ft: [3, 8], spread: 1.4, stems: 7, details: crooked}
    leaf: {length_in: [0.8, 2], outline: [oblong, ovate, elliptic], ratio: 1.8, margin: [entire, fine], tip: acute, base: flat, stalk: 0.1, color: dark, underside: [white-felt, hairy]}
    fruit: {color: [red-brown, red], size_in: 0.33, details: hairy}
    bark: {type: shaggy, color: gray-brown, inner: red-brown, twig: gray}
    account:
      look_for: A coastal manzanita with shreddy gray bark and two-toned leaves, shiny green above and woolly beneath.
      description: A shrub of the summer fog belt, best seen around Monterey Bay and south into San Luis Obispo County. It regrows from a large basal burl after fire. The ragged trunks surprise anyone who expects all manzanitas to be smooth.
      size: From 3 to 8 ft tall, lower where exposed to wind.
      leaves: Alternate, short-stalked and up to 2 in long, squared or slightly lobed at the base, now and then with a few small teeth.
      flowers: White urns about ¼ in long, in crowded, leafy-bracted clusters from December to March.
      fruit: A reddish brown, thinly hairy berry about ⅓ in wide, flattened at both ends.
      bark: Clings to older stems in long, weathered strips over a red underlayer.
      twigs: Matted with short grayish wool.
      habitat: Maritime chaparral and Monterey pine forest on old dunes and sandstone.
    similar:
      Arctostaphylos glandulosa: Bark is smooth and red, and the two sides of the leaf look the same.
  - id: 270
    latin: Arctostaphylos uva-ursi
    name: Bearberry
    other_names: [Kinnikinnick, Red bearberry, Common bearberry]
    states: AZ CA CO CT DE IA ID IL IN MA MD ME MI MN MT ND NH NJ NM NV NY OH OR PA RI SD UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: shrub, form: mat, height_ft: [0.2, 1], spread: 4, density: dense}
    leaf: {length_in: [0.5, 1.2], outline: [obovate, oblanceolate], ratio: 2.2, tip: round, base: wedge, stalk: 0.14, color: dark, underside: green, details: glossy}
    flower: {color: [pink, white], size_in: 0.22, cluster: raceme, count: 5}
    fruit: {also: null, color: red, size_in: 0.35, ratio: 0.95, count: 3}
    bark: {type: peeling, twig: red-brown}
    account:
      look_for: A flat evergreen mat of small, glossy, paddle-shaped leaves on trailing reddish stems, dotted with red berries.
      description: The one manzanita that ranges across the continent, and around the northern world. It is called kinnikinnick in the West and bearberry in the East. Its long, rooting runners bind sand and gravel from sea beaches to above timberline.
      size: Mostly 2 to 8 in tall and seldom 1 ft, but a single plant can spread 10 ft or more.
      leaves: Alternate, leathery and untoothed, about ½ to 1 in long, widest near the rounded tip and lighter green below. They often bronze in winter.
      flowers: White urns with pink lips, under ¼ in long, nodding in small end clusters from April to June.
      fruit: Bright red, mealy and about ⅓ in wide, lasting from late summer through the snow.
      bark: Dark red-brown, coming away in papery shreds.
      twigs: Long, flexible and usually finely hairy.
      habitat: Dunes, pine barrens, ledges and dry, open conifer woods.
    similar:
      Vaccinium vitis-idaea: Leaves have black dots beneath, and the juicy berry is crowned with sepals.
      Arctostaphylos nevadensis: Leaves end in a small sharp point, and the fruit is brownish.
      Gaultheria procumbens: Larger, slightly toothed leaves smell of wintergreen.
  - id: 271
    latin: Arctostaphylos viscida
    name: Whiteleaf manzanita
    other_names: [Sticky whiteleaf manzanita, Mariposa manzanita]
    synonyms: [Arctostaphylos mariposa]
    states: CA OR
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [4, 15], spread: 1.1, details: crooked}
    leaf: {length_in: [0.75, 2], outline: [round, ovate, elliptic], ratio: 1.25, margin: [entire, fine], tip: [round, acute], base: round, stalk: 0.25, color: silver, underside: pale}
    flower: {color: [pink, white]}
    fruit: {color: [red, red-brown], size_in: 0.28, count: 7}
    bark: {twig: light-gray}
    account:
      look_for: Round, almost white leaves against dark red limbs, with flowers and small berries on very sticky stalks.
      description: From a distance, slopes covered by this shrub look as if dusted with flour. It is the dominant manzanita of the Gold Country, coming up thickly from seed after fire. Fallen flowers and fruit cling to socks and fur.
      size: Usually 4 to 12 ft tall, occasionally 15 ft, and without a burl.
      leaves: Alternate, rigid, smooth-edged or sometimes finely toothed, ¾ to 2 in long, coated on both sides with pale wax and held vertically.
      flowers: Pink to white urns ¼ in long, in open, branching sprays from February to April.
      fruit: Red to brownish and just over ¼ in wide, either gummy or smooth.
      bark: Very smooth and the color of dark wine.
      twigs: Pale and hairless, or glandular-hairy in the central and southern Sierra.
      habitat: Hot, dry foothill chaparral and ponderosa pine woods, often on serpentine, up to about 6,000 ft.
    similar:
      Arctostaphylos manzanita: Leaves are green, and the larger fruit hangs on stalks that are not sticky.
      Arctostaphylos glauca: Berries are twice as wide, each with a single solid stone.
