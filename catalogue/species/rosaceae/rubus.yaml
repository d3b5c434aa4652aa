shared:
  plant: {habit: shrub}
  leaf: {arrangement: alternate, persistence: deciduous, margin: [double, toothed], color: green}
  flower: {color: white, type: open, petals: 5}
  fruit: {type: aggregate}
species:
  - id: 840
    latin: Rubus allegheniensis
    name: Allegheny blackberry
    other_names: [Common blackberry, Highbush blackberry]
    synonyms: [Rubus nigrobaccus]
    states: AL AR CT DC DE GA IA IL IN KS KY MA MD ME MI MN MO NC NE NH NJ NY OH OK PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: arching, height_ft: [2, 10], spread: 1.3, thorns: always}
    leaf: {type: [palmate, trifoliate], length_in: [4, 9], outline: [ovate, elliptic], ratio: 1.8, margin: [double, toothed, fine], tip: [taper, acute], base: round, veins: straight, leaflets: [3, 5], leaflet_in: 3.5, underside: hairy, autumn: wine}
    flower: {size_in: 1, cluster: raceme, count: 14}
    fruit: {color: [black, red], size_in: 0.75, ratio: 1.4, cluster: raceme, count: 8}
    bark: {color: red-brown, twig: red, details: fluted}
    account:
      look_for: Tall, ridged, stoutly prickled canes with five-fingered leaves and long flower clusters covered in sticky hairs.
      description: The common blackberry of the Northeast and the Appalachians fills clearings within a few years of logging. Each cane grows leaves in its first summer, fruits in its second and then dies, so a patch is laced with dry stems. Bears, box turtles and many birds visit it.
      size: Canes stand 2 to 6 ft high, sometimes 10 ft, bending at the top.
      leaves: From 4 to 9 in long, with five long-pointed leaflets on new canes and three on fruiting ones, green and velvety beneath.
      flowers: White and 1 in wide, a dozen or more along a stalk with pinhead glands, from May to July.
      fruit: Glossy black, thimble-shaped and about ¾ in long, keeping its solid core, in July and August.
      bark: Purplish red to brown, with no waxy film.
      twigs: Grooved and angled, bearing straight, broad-based prickles.
      habitat: Old fields, roadsides, burns and forest gaps.
    similar:
      Rubus argutus: Leaflets are narrower, and the short flower clusters lack sticky hairs.
      Rubus occidentalis: Canes are round and whitened, and the leaves are white beneath.
      Toxicodendron radicans: Poison ivy has three leaflets with few or no teeth and never has prickles. Do not touch it.
  - id: 841
    latin: Rubus argutus
    name: Sawtooth blackberry
    other_names: [Southern blackberry, Tall blackberry]
    synonyms: [Rubus betulifolius, Rubus louisianus]
    states: AL AR CT DC DE FL GA IL IN KY LA MA MD ME MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WV
    frequency: common
    plant: {form: arching, height_ft: [3, 10], spread: 1.2, thorns: always}
    leaf: {type: [palmate, trifoliate], length_in: [3, 7], outline: [elliptic, lance, oblong, oblanceolate], ratio: 2.3, margin: [toothed, double, coarse], tip: [acute, taper], base: wedge, veins: straight, leaflets: [3, 5], leaflet_in: 3, underside: [hairy, green], autumn: wine}
    flower: {size_in: 0.9, cluster: raceme, count: 6}
    fruit: {color: [black, red], size_in: 0.6, ratio: 1.3, cluster: raceme, count: 5}
    bark: {color: red-brown, twig: green, details: fluted}
    account:
      look_for: Upright, angled canes with stout prickles and narrow, sharply saw-edged leaflets that are green on both sides.
      description: This is the usual tall briar of the South, massing along fences and under power lines and tearing at anyone who pushes through young pine plantations. Rabbits, quail and chats live in its cover. A cold snap during its bloom is known as blackberry winter.
      size: Generally 3 to 7 ft tall, up to 10 ft on moist ground.
      leaves: About 3 to 7 in long, with 3 or 5 leaflets spreading from one point, prickly along the midrib. A few reddened ones may hang on into winter.
      flowers: White, crinkled and nearly 1 in wide, in short, leafy, glandless clusters from March to May.
      fruit: Oblong and a little over ½ in long, turning from red to black between May and July.
      bark: Dark reddish brown in the cane's second year.
      twigs: Green to red, deeply furrowed and not rooting at the tips. Prickles are nearly straight on the canes and hooked on the leafstalks.
      habitat: Pastures, cutover land, ditch banks and low woodland edges.
    similar:
      Rubus allegheniensis: Leaflets are broader, and the long flower clusters have gland-tipped hairs.
      Rubus cuneifolius: Lower, with blunt leaflets that are white-felted beneath.
      Toxicodendron radicans: Poison ivy, often in the same thicket, lacks prickles and fine teeth. Do not touch it.
  - id: 842
    latin: Rubus cuneifolius
    name: Sand blackberry
    other_names: [Wedgeleaf blackberry]
    states: AL CT DC DE FL GA LA MA MD MS NC NH NJ NY PA SC TN VA WV
    frequency: common
    plant: {form: thicket, height_ft: [1, 5], spread: 1.3, thorns: always}
    leaf: {type: [trifoliate, palmate], persistence: [deciduous, evergreen], length_in: [1.5, 3.5], outline: [obovate, wedge], ratio: 1.8, margin: [toothed, fine, double], tip: [round, acute], base: wedge, veins: straight, leaflets: [3, 5], leaflet_in: 1.5, color: dark, underside: [white-felt, hairy], autumn: wine}
    flower: {size_in: 0.9, cluster: flat, count: 3}
    fruit: {color: [black, red], size_in: 0.55, ratio: 1.15, count: 3}
    bark: {color: red-brown, twig: gray-brown}
    account:
      look_for: A short, stiff blackberry with blunt, wedge-shaped leaflets that are felted gray-white beneath.
      description: A bramble of the coastal plain's poorest, driest soils, from southern New England to Florida. It spreads by root sprouts into knee-high or waist-high patches and thrives on burning and grazing. Wind turning the leaves gives a whole colony a gray cast. Bobwhites and wild turkeys feed in the patches.
      size: Usually 1 to 3 ft tall, rarely 5 ft.
      leaves: Thick and 1½ to 3½ in long, with 3 or 5 leaflets that are widest near the tip and untoothed at the narrow base. Some may last through winter.
      flowers: White, sometimes pink in bud and almost 1 in wide, only a few together, from March in Florida to June in the North.
      fruit: A roundish blackberry about ½ in long, ripe in early to middle summer.
      bark: Dull reddish brown on rigid, erect canes.
      twigs: Gray-downy when young, with many strong, curved prickles.
      habitat: Sandhills, pine flatwoods, sandy fields and roadsides.
    similar:
      Rubus argutus: Much taller, with pointed leaflets that are green beneath.
      Toxicodendron pubescens: Poison oak has three lobed leaflets and no prickles. Do not touch it.
  - id: 843
    latin: Rubus deliciosus
    name: Boulder raspberry
    other_names: [Rocky Mountain raspberry, New Mexico raspberry]
    synonyms: [Oreobatus deliciosus, Rubus neomexicanus]
    states: AZ CO NM OK UT WY
    frequency: common
    plant: {form: arching, height_ft: [2, 7], spread: 1.3}
    leaf: {type: [palmate-lobed, simple], length_in: [1, 2.75], outline: [round, heart], ratio: 0.9, tip: [round, acute], base: heart, veins: palmate, stalk: 0.7, lobes: [3, 7], lobe_tip: [round, pointed], sinus: 0.22, color: light, underside: [hairy, green], autumn: yellow}
    flower: {size_in: 2.2, eye: yellow}
    fruit: {color: [wine, purple, red], size_in: 0.42, ratio: 0.8, details: calyx}
    bark: {type: peeling, color: cinnamon, inner: tan, twig: red-brown}
    account:
      look_for: Big, solitary, rose-like white flowers on a thornless shrub with small, round-lobed leaves.
      description: A showy shrub of the southern Rocky Mountain foothills, arching out from granite outcrops and canyon walls. Unlike true brambles it has long-lived woody stems and does not run. Plants in Arizona and New Mexico have larger, more sharply lobed leaves.
      size: About 2 to 5 ft tall, occasionally 7 ft.
      leaves: Alternate, crinkled and 1 to 2¾ in long, with 3 to 7 shallow, unevenly toothed lobes.
      flowers: Around 2 in wide or more, with a boss of yellow stamens, from May to August.
      fruit: A flattened, seedy, dull purplish raspberry under ½ in across that soon dries.
      bark: Cinnamon to tan, flaking off in long strips.
      twigs: Reddish, downy and entirely unarmed.
      habitat: Rocky slopes and ravines among pines and junipers, from about 4,500 to 11,000 ft.
    similar:
      Rubus parviflorus: Leaves are two or three times as wide, and the flowers come in clusters.
      Physocarpus monogynus: Has domes of tiny flowers followed by dry pods.
  - id: 844
    latin: Rubus idaeus
    name: Red raspberry
    other_names: [American red raspberry, Wild red raspberry]
    synonyms: [Rubus strigosus, Rubus idaeus var. strigosus, Rubus melanolasius]
    states: AZ CA CO CT DE IA ID IL IN MA MD ME MI MN MO MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SD TN UT VA VT WA WI WV WY
    frequency: common
    plant: {form: thicket, height_ft: [1.5, 6], spread: 1.3, thorns: sometimes}
    leaf: {type: [pinnate, trifoliate], length_in: [3, 7], outline: [ovate, lance], ratio: 1.7, tip: [taper, acute], base: round, veins: straight, leaflets: [3, 7], leaflet_in: 2.25, underside: [white-felt, pale, hairy], autumn: red, details: graded}
    flower: {type: star, size_in: 0.4, cluster: raceme, count: 4}
    fruit: {color: red, size_in: 0.5, ratio: 1, cluster: raceme, count: 3, posture: hanging, details: calyx}
    bark: {type: peeling, color: cinnamon, twig: red}
    account:
      look_for: Round, upright canes covered in fine bristles instead of hooks, with leaflets that are silvery white beneath.
      description: A bramble of cool climates that floods into burns, blowdowns and logging roads across the North and grows from rockslides high in the western mountains. It spreads by root suckers, never by rooting tips. Its seeds lie dormant for decades until sunlight reaches the ground.
      size: Canes are 1½ to 5 ft tall, rarely 6 ft, and live two years.
      leaves: From 3 to 7 in long, with five or occasionally seven leaflets arranged feather-fashion on new canes and three on older ones.
      flowers: Under ½ in wide, with narrow white petals shorter than the sepals, on sticky-bristly stalks from May to July.
      fruit: Soft, red and ½ in across, falling from its core as a hollow cup in July and August.
      bark: Yellowish to cinnamon brown, shredding in the second year.
      twigs: Green or reddish, with gland-tipped hairs among the straight prickles.
      habitat: Clearings, roadsides, talus and bog edges, up to timberline.
    similar:
      Rubus occidentalis: Arching, whitened canes have hooked prickles, and the fruit ripens black.
      Rubus leucodermis: Canes are chalky blue-white and armed with curved prickles.
      Toxicodendron rydbergii: Western poison ivy has smooth stems and three glossy leaflets, green beneath. Do not touch it.
  - id: 845
    latin: Rubus leucodermis
    name: Whitebark raspberry
    other_names: [Western blackcap, Blackcap raspberry, Western black raspberry]
    states: AZ CA ID MT NM NV OR UT WA
    frequency: common
    plant: {form: arching, height_ft: [3, 8], spread: 1.5, thorns: always}
    leaf: {type: [trifoliate, palmate, pinnate], length_in: [3, 6], outline: [ovate, lance], ratio: 1.5, tip: [acute, taper], base: round, veins: straight, leaflets: [3, 7], leaflet_in: 2.4, color: light, underside: [white-felt, pale], autumn: yellow}
    flower: {color: [white, pink], type: star, size_in: 0.45, cluster: flat, count: 5}
    fruit: {color: [black, purple, red], size_in: 0.5, ratio: 0.85, cluster: flat, count: 4, details: [bloom, calyx]}
    bark: {type: smooth, color: purple, twig: white}
    account:
      look_for: Arching canes that look whitewashed, with hooked prickles and crinkled leaflets that are white underneath.
      description: The western counterpart of the black raspberry appears soon after fire or logging and fades as the forest returns. It grows in separate fountains instead of solid thickets, and its ghostly stems are most striking in winter.
      size: Mounding 3 to 6 ft high, at times 8 ft, with cane tips that take root.
      leaves: About 3 to 6 in long, with three or sometimes five or seven doubly toothed leaflets on a prickly stalk, the end one largest.
      flowers: Less than ½ in wide, their small white or pinkish petals outreached by bent-back sepals, from April to July.
      fruit: A hollow, finely downy cap ½ in across, changing from red to purple-black in summer.
      bark: Purplish brown where the waxy coat has rubbed away.
      twigs: Round and blue-white, with many flattened, curved prickles.
      habitat: Clearcuts, burns, rocky banks and open woods, up to about 8,000 ft.
    similar:
      Rubus idaeus: Canes are erect and bristly, and the ripe fruit is red.
      Rubus spectabilis: Has golden, shredding bark, magenta flowers and leaves green beneath.
      Toxicodendron diversilobum: Poison oak has three round-lobed, glossy leaflets and no prickles. Do not touch it.
  - id: 846
    latin: Rubus occidentalis
    name: Black raspberry
    other_names: [Blackcap, Wild black raspberry]
    states: AL AR CT DC DE GA IA IL IN KS KY MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN VA VT WI WV
    frequency: common
    plant: {form: arching, height_ft: [3, 7], spread: 1.7, density: sparse, thorns: always}
    leaf: {type: [trifoliate, palmate, pinnate], length_in: [3, 7], outline: ovate, ratio: 1.6, tip: [taper, acute], base: round, veins: straight, leaflets: [3, 5], leaflet_in: 2.75, underside: [white-felt, pale], autumn: yellow}
    flower: {type: star, size_in: 0.45, cluster: umbel, count: 6}
    fruit: {color: [black, purple, red], size_in: 0.5, ratio: 0.85, cluster: umbel, count: 6, details: [bloom, calyx]}
    bark: {type: smooth, color: purple, twig: purple}
    account:
      look_for: Round purple canes with a whitish film that rubs off, looping over to root at their tips.
      description: This raspberry walks across the ground in hoops, each cane planting a new crown where it touches down. It stands more shade than the blackberries and turns up wherever birds perch, even under black walnuts. The lavender arches are easy to spot in winter woods.
      size: Usually 3 to 5 ft high, up to 7 ft, with canes as long as 12 ft.
      leaves: Alternate and 3 to 7 in long, with three or less often five sharply toothed leaflets, densely white-felted below.
      flowers: Inconspicuous, nearly ½ in wide, with short white petals, in tight, prickly clusters from April to June.
      fruit: A dome ½ in wide that turns red and then black in June or July and slips free of its core.
      bark: Smooth and maroon, neither ridged nor peeling.
      twigs: Pale blue-green in their first summer, with scattered small hooks.
      habitat: Woodland edges, fencerows, stream terraces and neglected yards.
    similar:
      Rubus idaeus: Stems have straight bristles instead of hooks, and the fruit stays red.
      Rubus allegheniensis: Canes are ridged and unwaxed, and the leaves are green beneath.
      Toxicodendron radicans: Poison ivy also has three leaflets but no prickles or white felt. Do not touch it.
  - id: 847
    latin: Rubus odoratus
    name: Purple-flowering raspberry
    other_names: [Flowering raspberry, Purpleflowering raspberry, Eastern thimbleberry]
    synonyms: [Rubacer odoratum]
    states: AL CT DC DE GA IL IN KY MA MD ME MI NC NH NJ NY OH PA RI TN VA VT WI WV
    frequency: common
    plant: {form: thicket, height_ft: [3, 6], spread: 1.5}
    leaf: {type: palmate-lobed, length_in: [4, 10], outline: [round, heart], ratio: 0.95, margin: [toothed, double, fine], base: heart, veins: palmate, stalk: 0.6, lobes: [3, 5], lobe_tip: pointed, sinus: 0.38, underside: hairy, autumn: yellow, scent: faint}
    flower: {color: [magenta, purple, pink], size_in: 1.75, cluster: flat, count: 5, eye: cream}
    fruit: {color: [red, pink], size_in: 0.55, ratio: 0.65, cluster: flat, count: 4, details: calyx}
    bark: {type: peeling, color: tan, inner: cinnamon, twig: red-brown}
    account:
      look_for: Rose-purple flowers above big, soft, maple-shaped leaves, on stems with sticky red hairs and no prickles.
      description: A broad, leafy shrub that banks shaded mountain roads from Maine to the southern Appalachians. It is often mistaken for a wild rose in bloom and for a maple sapling out of it. The clammy hairs on its buds and stalks have a resinous, cedar-like scent.
      size: From 3 to 6 ft tall, in colonies often twice as wide.
      leaves: Alternate and 4 to 10 in long, with 3 or 5 triangular, irregularly toothed lobes and a heart-shaped base.
      flowers: Between 1½ and 2 in wide, with a ring of cream stamens, opening a few at a time from June to August.
      fruit: A shallow, rather dry, dull red cap a little over ½ in across.
      bark: Tan and papery, peeling freely from older canes.
      twigs: Densely coated in reddish, gland-tipped bristles that are soft to the touch.
      habitat: Moist rocky slopes, ravines and forest borders.
    similar:
      Rubus parviflorus: Flowers are white; the two meet only near the upper Great Lakes.
      Acer pensylvanicum: Large three-lobed leaves are opposite, on smooth, striped green stems.
  - id: 848
    latin: Rubus parviflorus
    name: Thimbleberry
    other_names: [Western thimbleberry]
    synonyms: [Rubus nutkanus, Rubacer parviflorum]
    states: AZ CA CO IA ID IL MI MN MT NM NV OR SD UT WA WI WY
    frequency: common
    plant: {form: thicket, height_ft: [2, 10], spread: 1.4, density: dense}
    leaf: {type: palmate-lobed, length_in: [3, 8], outline: [round, heart], ratio: 0.9, base: heart, veins: palmate, stalk: 0.7, lobes: [3, 7], lobe_tip: pointed, sinus: 0.35, underside: [hairy, green], autumn: yellow}
    flower: {size_in: 1.6, cluster: flat, count: 4, eye: yellow}
    fruit: {color: red, size_in: 0.6, ratio: 0.7, cluster: flat, count: 3, details: calyx}
    bark: {type: peeling, color: gray-brown, inner: tan, twig: green}
    account:
      look_for: Large, velvety, maple-like leaves on thornless canes, with white tissue-paper flowers or shallow red berries.
      description: Thimbleberry roofs over trailsides and avalanche tracks with a level layer of soft foliage. It is abundant through the western mountains and along the Pacific coast, then reappears in the Black Hills and around Lake Superior. Colonies spread from underground stems.
      size: Most often 3 to 6 ft tall, ranging from 2 to 10 ft.
      leaves: Alternate, long-stalked and 3 to 8 in long, usually with five toothed lobes and fine fuzz on both sides.
      flowers: About 1½ to 2 in wide, with crumpled petals, three to seven at the top of a shoot from May to July.
      fruit: A matte scarlet dome of many tiny beads, over ½ in across, that collapses soon after ripening in late summer.
      bark: Gray-brown, shedding in thin lengthwise flakes.
      twigs: Green, slightly zigzag and tacky with short glandular hairs.
      habitat: Moist forest openings, stream banks and road edges, from sea level to about 10,000 ft.
    similar:
      Oplopanax horridus: Even larger leaves and the stems are covered with vicious spines.
      Rubus odoratus: Flowers are rose-purple, on stalks with long red hairs.
      Ribes bracteosum: Leaves are smooth and rank-smelling, and the berries are blue.
  - id: 849
    latin: Rubus spectabilis
    name: Salmonberry
    states: CA ID OR WA
    frequency: common
    plant: {form: thicket, height_ft: [3, 13], spread: 1.1, thorns: sometimes}
    leaf: {type: [trifoliate, pinnate], length_in: [3, 8], outline: ovate, ratio: 1.45, margin: [double, coarse, toothed], tip: [taper, acute], base: round, veins: straight, leaflets: [3, 3], leaflet_in: 2.75, underside: [green, hairy], autumn: yellow, details: graded}
    flower: {color: [magenta, pink, red, purple], size_in: 1.3, eye: cream, posture: hanging}
    fruit: {color: [orange, red, yellow], size_in: 0.7, ratio: 1.1, posture: hanging, details: calyx}
    bark: {type: peeling, color: cinnamon, inner: orange, twig: tan}
    account:
      look_for: Nodding magenta flowers or salmon-colored berries on tall, golden-brown, zigzag stems.
      description: Salmonberry makes dense thickets under red alders throughout the wet coastal Northwest. Its flowers greet the returning rufous hummingbirds, and its fruit ripens as Swainson's thrushes begin to sing. Cover the end leaflet and the remaining pair looks like a butterfly.
      size: Erect, 3 to 10 ft tall and sometimes 13 ft.
      leaves: Alternate and 3 to 8 in long, with three wrinkled, jaggedly toothed leaflets, green on both faces.
      flowers: Deep pink to purplish red, papery and 1 to 1½ in wide, usually single, opening with the leaves from March to June.
      fruit: A shiny raspberry about ¾ in long, golden orange on some bushes and ruby red on others, from May to July.
      bark: Orange-brown, coming away in thin shreds.
      twigs: Set with short, weak prickles that are often lost with age.
      habitat: Stream banks, swampy woods, ravines and clearings, mostly west of the Cascade crest.
    similar:
      Rubus parviflorus: Leaves are undivided and maple-like, and the flowers are white.
      Rubus leucodermis: Canes and leaf undersides are white, and the prickles are hooked.
      Toxicodendron diversilobum: Poison oak's three leaflets are smooth, with rounded lobes instead of sharp teeth. Do not touch it.
