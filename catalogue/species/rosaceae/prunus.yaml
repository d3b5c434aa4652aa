shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: fine, base: wedge, veins: looping, stalk: 0.2, color: green}
  flower: {color: white, type: open, cluster: umbel, petals: 5}
  fruit: {type: berry, ratio: 1}
  bark: {type: lenticelled, twig: red-brown}
species:
  - id: 807
    latin: Prunus alleghaniensis
    name: Allegheny plum
    other_names: [Allegheny sloe, Northern sloe]
    states: CT KY MD MI NC NJ NY PA TN VA WV
    frequency: scarce
    caution:
      poison: The kernel in the stone and the wilted leaves can release cyanide.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 16], spread: 1.1, thorns: sometimes}
    leaf: {length_in: [1.5, 3.5], outline: [lance, elliptic, ovate], ratio: 2.4, tip: [acute, taper], stalk: 0.15, color: dark, underside: [hairy, pale, green], autumn: yellow}
    flower: {color: [white, pink], size_in: 0.5, count: 3, details: bare-twig}
    fruit: {color: [purple, black], size_in: 0.5, details: bloom}
    bark: {type: scaly, color: dark-brown}
    account:
      look_for: A straggling plum of dry ridges, with narrow, sharply toothed leaves and small, dark purple fruit.
      description: An uncommon shrub centered on the ridges and valleys of Pennsylvania and the Virginias, with a distant outpost in Michigan's jack pine plains. It needs sun and dwindles where fire is kept out. Some botanists consider it a northern form of flatwoods plum.
      size: Usually 4 to 12 ft tall, at times a 16 ft tree.
      leaves: Alternate, pointed and 1½ to 3½ in long, downy beneath at least when young, with no glands on the teeth.
      flowers: About ½ in wide, in twos to fours in late April and May, turning from white to pink as they age.
      fruit: A round plum ½ in across with a bluish wax, ripe in August.
      bark: Dark brown, cracking into thin scales.
      twigs: Reddish, becoming blackish, and only occasionally spine-tipped.
      habitat: Shale barrens, sandy openings, rocky slopes and roadsides.
    similar:
      Prunus americana: Leaves are broader and doubly toothed, and the red plums are twice as large.
      Prunus pumila: Lower, with blunt leaves that are untoothed near the base.
  - id: 808
    latin: Prunus americana
    name: American plum
    other_names: [Wild plum, American wild plum]
    states: AL AR AZ CO CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NY OH OK PA RI SC SD TN UT VA VT WA WI WV WY
    frequency: common
    caution:
      poison: Pits and wilted foliage release cyanide and can poison people and livestock.
    plant: {habit: [tree, shrub], form: spreading, height_ft: [8, 30], spread: 1.05, stems: 3, thorns: sometimes}
    leaf: {length_in: [1.5, 4.75], outline: [elliptic, ovate, obovate], ratio: 2, margin: [double, fine, toothed], tip: taper, base: round, underside: [green, pale, hairy], autumn: yellow}
    flower: {color: [white, pink], size_in: 0.9, count: 4, details: [bare-twig, long-stamens]}
    fruit: {color: [red, yellow, orange], size_in: 1, details: bloom}
    bark: {type: scaly, color: gray-brown, inner: red-brown, details: curls}
    account:
      look_for: A thicket of small trees with spiny side twigs and dull, long-pointed, sharply toothed leaves.
      description: The most widespread wild plum spreads by root suckers into dome-shaped colonies, tallest in the middle. For about a week in spring these become banks of heavily scented white along country roads. On the plains the thickets are vital shelter for quail, songbirds and deer, and foxes and coyotes scatter the stones.
      size: Usually 8 to 20 ft tall, occasionally 30 ft, with short, crooked trunks.
      leaves: Alternate, oval and 1½ to 4¾ in long, somewhat wrinkled above and narrowed abruptly to the tip. The teeth are often doubled and have no glands.
      flowers: White, sometimes aging pink, and nearly 1 in wide, two to five in a cluster, opening just before the leaves from March to May.
      fruit: A round plum about 1 in across, yellow turning red under a light wax, with a flattened stone, from July to September.
      bark: Smooth, reddish gray and cross-lined at first, later breaking into curling plates.
      twigs: Slender and red-brown, with no true end bud; many stubby branchlets finish in a point.
      habitat: Fencerows, prairie ravines, stream banks, old fields and woodland edges.
    similar:
      Prunus nigra: Broader leaves have blunt, gland-tipped teeth, and the flowers age to pink.
      Prunus mexicana: A single-trunked tree with leaves velvety beneath and purplish fruit.
      Prunus angustifolia: Leaves are smaller, shiny and folded lengthwise.
  - id: 809
    latin: Prunus andersonii
    name: Desert peach
    other_names: [Desert peachbrush]
    states: CA NV
    frequency: common
    caution:
      poison: Its seeds and leaves contain cyanide-forming compounds.
    plant: {habit: shrub, form: bushy, height_ft: [3, 8], spread: 1.3, thorns: always}
    leaf: {length_in: [0.4, 1.1], outline: [oblanceolate, elliptic, lance], ratio: 3.8, margin: [fine, entire], tip: acute, veins: faint, stalk: 0.08, color: gray-green, underside: green, details: clustered}
    flower: {color: [pink, magenta], size_in: 0.75, cluster: axil}
    fruit: {also: dry, color: [orange, yellow-green, red], size_in: 0.55, ratio: 1.1, details: hairy}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: A spiny gray bush smothered in rose-pink flowers among the spring sagebrush.
      description: Along the eastern foot of the Sierra Nevada, desert peach makes patches of color visible a mile away. Each patch may be one clone linked by underground stems, blooming in its own shade and on its own schedule.
      size: About 3 to 6 ft tall, rarely 8 ft.
      leaves: Narrow, hairless and roughly ½ to 1 in long, bundled on spurs, with teeth almost too small to see. They may fall early in drought.
      flowers: Five-petaled and ¾ in wide, mostly single, appearing with or just before the leaves from March to May.
      fruit: Like a fuzzy peach just over ½ in long, greenish yellow to rusty orange, with thin flesh that usually dries.
      bark: Gray and smooth, roughening at the base.
      twigs: Rigid and widely angled, tapering into spines.
      habitat: Gravelly fans, flats and pinyon slopes, from about 3,000 to 8,500 ft.
    similar:
      Prunus fasciculata: Flowers are tiny and whitish, and the leaves are narrower still.
      Purshia tridentata: Leaves are three-toothed wedges, and the flowers are yellow.
  - id: 810
    latin: Prunus angustifolia
    name: Chickasaw plum
    other_names: [Sand plum, Sandhill plum]
    states: AL AR CO DC DE FL GA IL IN KS KY LA MD MO MS NC NE NJ NM OK PA SC TN TX VA WV
    frequency: common
    caution:
      poison: The seeds and leaves give off cyanide when damaged and swallowed.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 20], spread: 1.4, density: dense, thorns: sometimes}
    leaf: {length_in: [1, 2.5], outline: [lance, elliptic], ratio: 3, tip: acute, underside: green, autumn: yellow, details: [glossy, red-stalk]}
    flower: {size_in: 0.35, count: 3, details: bare-twig}
    fruit: {color: [red, yellow, orange], size_in: 0.65}
    bark: {color: dark-brown, twig: red}
    account:
      look_for: Small, shiny, narrow leaves folded upward like troughs, on zigzag reddish twigs in a dense thicket.
      description: Low white clouds of this plum are among the first signs of spring along southern roadsides. On the sandhills of Kansas and Oklahoma it forms head-high mottes that shelter bobwhites and prairie-chickens. Native peoples probably carried it over much of its eastern range.
      size: Commonly 4 to 12 ft tall, sometimes a tree of 20 ft.
      leaves: Alternate, lance-shaped and 1 to 2½ in long, on red stalks. Each minute tooth is tipped with a reddish gland.
      flowers: White and only ⅓ in wide, in twos to fours on bare wood from February to April.
      fruit: A thin-skinned, glossy red or yellow plum ½ to ¾ in across, ripe from May to July.
      bark: Dark reddish brown with crosswise pores, turning scaly in age.
      twigs: Hairless and lustrous, the short ones often spine-like.
      habitat: Sandy prairies, dunes, old fields and fence lines in full sun.
    similar:
      Prunus umbellata: Grows singly, with flat leaves, glandless teeth and dark purple fruit.
      Prunus americana: Leaves are larger, dull and flat, and the flowers are more than twice as wide.
      Prunus munsoniana: Taller, with leaves up to 4 in long.
  - id: 811
    latin: Prunus caroliniana
    name: Carolina cherry laurel
    other_names: [Carolina laurelcherry, Cherry laurel, Wild peach]
    synonyms: [Laurocerasus caroliniana]
    states: AL AR FL GA LA MS NC SC TX
    frequency: common
    caution:
      poison: Leaves, twigs and fruit are rich in cyanide compounds and can kill if swallowed.
    plant: {habit: [tree, shrub], form: oval, height_ft: [15, 40], spread: 0.65, density: dense}
    leaf: {persistence: evergreen, length_in: [2, 4.5], outline: [elliptic, oblanceolate, lance], ratio: 2.7, margin: [entire, toothed, spiny], tip: [acute, taper], veins: faint, stalk: 0.1, color: dark, underside: green, scent: strong, details: [glossy, red-stalk]}
    flower: {color: [white, cream], size_in: 0.2, cluster: raceme, count: 18, details: long-stamens}
    fruit: {color: black, size_in: 0.45, ratio: 1.15, cluster: raceme, count: 4, details: beaked}
    bark: {type: smooth, color: dark-gray}
    account:
      look_for: Glossy evergreen leaves on short reddish stalks, some with a few tiny sharp teeth, and black fruit in winter.
      description: Originally a tree of coastal hammocks and river bluffs, it has been planted for hedges throughout the South, and birds now sow it along every fence. Robins and cedar waxwings descend on it in late winter, and seedlings come up thickly in its shade. Storm-broken or clipped foliage smells strongly of almond, a sign of the poison within.
      size: Usually 15 to 30 ft tall, reaching 40 ft, with a dense, upright crown.
      leaves: Alternate, leathery and 2 to 4½ in long, pointed at both ends. Those of mature trees are mostly smooth-edged, while saplings have scattered prickly teeth. Two flat glands mark the underside near the base.
      flowers: Creamy white and under ¼ in wide, in stubby spikes about 1 in long among the leaves from February to April.
      fruit: Nearly ½ in long and short-pointed, with a thin, dry black skin over a large stone. It often remains until the next flowering.
      bark: Gray and smooth, darkening and cracking shallowly on old trunks.
      twigs: Slender and hairless, changing from green or red to gray-brown.
      habitat: Maritime forests, low woods, thickets and vacant lots.
    similar:
      Prunus serotina: Thinner leaves are finely toothed all around and drop in fall.
      Cartrema americanum: Its leathery, untoothed leaves are opposite.
      Persea borbonia: Leaves are pale beneath, bay-scented and often swollen with galls.
  - id: 812
    latin: Prunus emarginata
    name: Bitter cherry
    other_names: [Oregon cherry]
    states: AZ CA ID MT NM NV OR UT WA WY
    frequency: common
    caution:
      poison: The pits, leaves and bark produce cyanide and have killed livestock.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 65], spread: 1}
    leaf: {length_in: [1, 3], outline: [elliptic, obovate, oblong], ratio: 2.3, margin: [fine, scalloped], tip: [round, acute], stalk: 0.15, underside: [green, hairy], autumn: yellow, scent: faint}
    flower: {size_in: 0.5, cluster: flat, count: 7}
    fruit: {color: [red, wine, black], size_in: 0.38, ratio: 1.1, cluster: umbel, count: 4, details: stalked}
    bark: {color: red-brown, twig: red}
    account:
      look_for: Small, blunt, finely toothed leaves, bright red cherries, and shiny bark banded with orange pores.
      description: This cherry has two ways of life. In the mountains it is a silvery-stemmed shrub, bent by snow into broad thickets. In the lowlands of western Washington and Oregon it shoots up after logging as a straight, short-lived tree.
      size: From 4 to 12 ft as a shrub, and up to 50 ft or rarely 65 ft as a narrow-crowned tree with a trunk about 18 in thick.
      leaves: Alternate and 1 to 3 in long, usually with one or two small glands where the blade meets the stalk. They are thin, dull and often widest above the middle, and may be hairless or downy beneath.
      flowers: White, almond-scented and ½ in wide, 5 to 12 in a short, flattish cluster, opening among half-grown leaves from April to June.
      fruit: Translucent and about ⅜ in long, on a thin stalk, darkening to deep red or nearly black in late summer.
      bark: Bronze to gray, peeling around the trunk in tough bands.
      twigs: Thin, flexible and deep red under a grayish film, with several pointed buds bunched at the tip.
      habitat: Burns, rocky slopes, streamsides and young forest, up to about 9,000 ft.
    similar:
      Prunus virginiana: Leaves are broader and pointed, and the flowers form long, narrow spikes.
      Prunus pensylvanica: Leaves taper to a long point.
      Prunus subcordata: Has rounder leaves, spiny spurs and much larger fruit.
  - id: 813
    latin: Prunus fasciculata
    name: Desert almond
    other_names: [Desert range almond, Wild almond]
    synonyms: [Emplectocladus fasciculatus]
    states: AZ CA NV UT
    frequency: common
    caution:
      poison: Despite the name, the kernels are poisonous with cyanide compounds.
    plant: {habit: shrub, form: bushy, height_ft: [3, 8], spread: 1.4, density: dense, thorns: sometimes}
    leaf: {arrangement: [alternate, whorled], length_in: [0.2, 1], outline: [oblanceolate, linear], ratio: 5.5, margin: entire, tip: [acute, round], veins: faint, stalk: 0, color: gray-green, underside: [hairy, green], details: clustered}
    flower: {color: [white, cream], type: star, size_in: 0.25, cluster: axil}
    fruit: {also: [dry, nut], color: [tan, green, red-brown], size_in: 0.42, ratio: 1.25, details: hairy}
    bark: {type: smooth, color: gray, twig: light-gray}
    account:
      look_for: Bundles of tiny, narrow leaves on stiff gray branches, with fuzzy fruits like miniature almonds.
      description: A tangled shrub of Mojave Desert washes, common among the boulders of Joshua Tree National Park. In spring it is often most easily picked out by the silken webs of tent caterpillars. The male bushes never bear fruit.
      size: From 3 to 8 ft tall and usually wider.
      leaves: About ¼ to 1 in long, stalkless, almost always untoothed and slightly broadened toward the tip, generally with a minute down.
      flowers: Off-white and just ¼ in wide, seated in the leaf tufts from March to May.
      fruit: Dry, egg-shaped and under ½ in long, with a bristly felt that turns from green to tan.
      bark: Gray, darker and rougher on old stems.
      twigs: Pale and spreading at wide angles, often ending in a blunt spine.
      habitat: Washes, canyons and rocky slopes up to about 7,000 ft; also sandy ground on California's central coast.
    similar:
      Coleogyne ramosissima: Branches and leaf clusters are in opposite pairs.
      Lycium andersonii: Leaves are plump and fleshy, and the fruit is a juicy red berry.
      Prunus andersonii: Has showy pink flowers and minutely toothed leaves.
  - id: 814
    latin: Prunus fremontii
    name: Desert apricot
    states: CA
    frequency: occasional
    caution:
      poison: The seed inside the stone can release cyanide.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 13], spread: 1.15, thorns: always}
    leaf: {length_in: [0.5, 1.25], outline: [round, ovate], ratio: 1.15, tip: [round, acute], base: round, stalk: 0.25, underside: green, details: [glossy, clustered]}
    flower: {color: [white, pink], size_in: 0.55, count: 2}
    fruit: {also: dry, color: [yellow, orange], size_in: 0.5, ratio: 1.15, details: hairy}
    bark: {color: gray-brown}
    account:
      look_for: Small, round, shiny leaves on a spiny shrub of the desert's rocky western rim.
      description: In the United States this wild apricot grows only where the Peninsular Ranges drop to the Colorado Desert, as in Anza-Borrego and the canyons above Palm Springs. It greens with winter rain and stands bare through the hottest months.
      size: A rigid bush or little tree, 5 to 13 ft tall.
      leaves: Hairless, finely toothed and ½ to 1¼ in long, nearly as wide, on short, thin stalks.
      flowers: White or pale pink, fragrant and about ½ in across, alone or a few together from January to March.
      fruit: Yellowish, minutely downy and ½ in long, with a seam down one side and scant, dry flesh.
      bark: Gray-brown, with small crosswise pores.
      twigs: Smooth and red-brown, the side shoots sharpening into thorns.
      habitat: Boulder slopes, canyons and upper washes, mostly below 4,000 ft.
    similar:
      Prunus fasciculata: Leaves are very narrow, stalkless and untoothed.
      Prunus ilicifolia: Thornless, with larger, evergreen, spiny-edged leaves.
  - id: 815
    latin: Prunus hortulana
    name: Hortulan plum
    other_names: [Wild goose plum]
    states: AR IA IL IN KS KY MO NE OH OK TN TX WV
    frequency: occasional
    caution:
      poison: Broken pits and wilting leaves are a source of cyanide.
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 30], spread: 0.95, thorns: sometimes}
    leaf: {length_in: [3, 5], outline: [lance, ovate, oblong], ratio: 2.6, tip: taper, base: round, underside: [green, hairy], autumn: yellow, details: glossy}
    flower: {size_in: 0.55, count: 3}
    fruit: {color: [red, yellow], size_in: 1}
    bark: {type: scaly, color: dark-brown, inner: tan, details: curls}
    account:
      look_for: A single-trunked plum with long, flat, peach-like leaves that are partly grown when the flowers open.
      description: A small tree of the central Mississippi and lower Ohio valleys, most frequent in Missouri and Illinois. It seldom suckers, so it is usually met one tree at a time, with a clear trunk and room to spread. The blossoms lie along last year's long shoots instead of on stubby spurs, and the plums ripen weeks after those of its thicket-forming neighbors. The name means of gardens, because horticulturists recognized it as distinct before botanists did.
      size: About 15 to 30 ft tall, with a broad, rounded top.
      leaves: Shiny, 3 to 5 in long and long-pointed, with a gland on the very tip of each small tooth and more on the stalk.
      flowers: White and just over ½ in wide, in twos to fours along slender shoots in April and May.
      fruit: A firm red or yellow plum 1 in across, white-dotted and scarcely waxy, from late July to October.
      bark: Dark brown, lifting in thin plates from a lighter layer.
      twigs: Hairless, dark reddish and rarely spiny.
      habitat: Creek bottoms, open woods and roadsides.
    similar:
      Prunus munsoniana: Forms thickets, has slightly folded leaves, and mostly flowers on bare spurs.
      Prunus americana: Leaves are dull, with sharp, glandless teeth.
  - id: 816
    latin: Prunus ilicifolia
    name: Hollyleaf cherry
    other_names: [Islay, Catalina cherry, Evergreen cherry]
    synonyms: [Prunus lyonii]
    states: CA
    frequency: common
    caution:
      poison: The large pits and the leaves hold dangerous amounts of cyanide compounds.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 45], spread: 1, density: dense}
    leaf: {persistence: evergreen, length_in: [1, 4.5], outline: [ovate, round], ratio: 1.4, margin: [spiny, toothed, entire], tip: [acute, round], base: round, stalk: 0.15, color: dark, underside: green, scent: faint, details: glossy}
    flower: {size_in: 0.22, cluster: raceme, count: 24, details: long-stamens}
    fruit: {color: [red, purple, black], size_in: 0.7, cluster: raceme, count: 3}
    bark: {type: smooth, color: gray-brown}
    account:
      look_for: Very shiny, crinkled, holly-like leaves, with spikes of white flowers or large dark red cherries.
      description: A dense evergreen of the coastal mountains from Napa County south, favoring the cooler slopes in old chaparral. Coyotes spread its stones along trails in fall. The Channel Islands race, Catalina cherry, is a real tree with flat, mostly smooth-edged leaves.
      size: Usually 5 to 25 ft on the mainland, and up to 45 ft on the islands.
      leaves: Alternate, leathery and 1 to 2 in long with wavy, spine-toothed edges, or as much as 4½ in long on island trees.
      flowers: Under ¼ in wide, in fuzzy-looking clusters 1 to 3 in long from March to May.
      fruit: Round, about ¾ in across and nearly all stone, ripening red to blackish purple in September and October.
      bark: Gray-brown and smooth, fissuring on large trunks.
      twigs: Hairless, yellow-green at first and then reddish.
      habitat: Canyons, chaparral and foothill woodland below about 5,000 ft.
    similar:
      Rhamnus ilicifolia: Leaves are smaller and often brownish beneath, and the red berries are only ¼ in wide.
      Quercus agrifolia: Leaves are cupped, with hair tufts beneath, and it bears acorns.
  - id: 817
    latin: Prunus maritima
    name: Beach plum
    synonyms: [Prunus gravesii]
    states: CT DE MA MD ME NH NJ NY PA RI VA
    frequency: common
    caution:
      poison: Its pits and foliage can form cyanide when swallowed.
    plant: {habit: shrub, form: thicket, height_ft: [3, 12], spread: 1.6, density: dense, thorns: sometimes}
    leaf: {length_in: [1.25, 2.75], outline: [elliptic, ovate, obovate], ratio: 1.75, tip: [acute, round], base: round, stalk: 0.13, underside: [hairy, pale], autumn: orange}
    flower: {color: [white, pink], size_in: 0.55, count: 3, details: bare-twig}
    fruit: {color: [purple, blue, red, yellow], size_in: 0.75, details: bloom}
    bark: {color: dark-brown}
    account:
      look_for: A sprawling, dark-stemmed dune shrub with softly hairy leaves and dusky purple plums.
      description: Beach plum grows just behind the first line of dunes from Maine to Virginia, with bayberry and poison ivy for company. Buried branches take root, so what looks like a low patch may be the top of a much larger plant drowned in sand.
      size: Mostly 3 to 7 ft tall, reaching 12 ft out of the wind.
      leaves: Alternate, firm, dull green and 1¼ to 2¾ in long, with fine, sharp teeth and a short point.
      flowers: About ½ in wide, sleeving the bare branches in white in April and May and fading pinkish.
      fruit: Round, heavily waxy and ½ to 1 in across, occasionally red or yellow, in August and September.
      bark: Nearly black-brown, marked by pale horizontal pores.
      twigs: Velvety when young, with many blunt spurs.
      habitat: Coastal dunes, sandy roadsides and pine barrens near the sea.
    similar:
      Prunus serotina: Leaves are longer and glossy, and small cherries hang in strings.
      Prunus pumila: Leaves are narrow and hairless, and the fruit has no waxy coat.
      Morella pensylvanica: Aromatic leaves are nearly untoothed, and the fruits are small and gray.
  - id: 818
    latin: Prunus mexicana
    name: Mexican plum
    other_names: [Bigtree plum]
    states: AL AR GA IA IL IN KS KY LA MO MS NC NE OH OK SD TN TX
    frequency: common
    caution:
      poison: The seeds and wilted leaves contain cyanide-releasing compounds.
    plant: {habit: tree, form: spreading, height_ft: [15, 35], spread: 0.95, thorns: sometimes}
    leaf: {length_in: [2, 4.5], outline: [ovate, elliptic, obovate], ratio: 1.75, margin: [double, fine, toothed], tip: [taper, acute], base: round, color: yellow-green, underside: hairy, autumn: yellow, details: drooping}
    flower: {color: [white, pink], size_in: 0.85, count: 3, details: bare-twig}
    fruit: {color: [purple, wine, red, yellow], size_in: 1.1, details: bloom}
    bark: {type: scaly, color: dark-gray, twig: gray-brown, relief: coarse, details: curls}
    account:
      look_for: A solitary plum tree with dark, curling bark and drooping, wrinkled leaves that are velvety beneath.
      description: Unlike most wild plums, this one stands alone on a single trunk instead of suckering into a thicket. It is scattered through the woods of Texas, Oklahoma and the Ozarks, where it flowers alongside the redbuds and hums with the year's first bees. By late summer its limp foliage always looks a little thirsty.
      size: Usually 15 to 25 ft tall, up to 35 ft, with a trunk as much as 1 ft thick.
      leaves: Alternate, thick and 2 to 4½ in long, sharply and often doubly toothed, with a rounded base and a net of raised veins below. The downy stalk usually bears glands.
      flowers: Fragrant, white or pale pink and ¾ to 1 in wide, in small clusters on leafless twigs from February to April.
      fruit: A plum about 1 in across that passes from yellow through rose to dusty purple between July and September.
      bark: Satiny gray and banded on limbs, becoming blackish, plated and finally furrowed on the trunk.
      twigs: Stiff and gray-brown, often finely hairy and only rarely spiny.
      habitat: Open oak woods, river bottoms, prairie edges and rocky slopes.
    similar:
      Prunus americana: Grows in spiny thickets, with nearly hairless leaves and red fruit.
      Prunus umbellata: Leaves, flowers and fruit are all about half the size.
  - id: 819
    latin: Prunus munsoniana
    name: Wild goose plum
    other_names: [Munson plum]
    states: AL AR GA IL KS KY LA MO MS OH OK TN TX
    frequency: occasional
    caution:
      poison: Cyanide can form in the pits and in wilted leaves.
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 25], spread: 1, stems: 3, thorns: sometimes}
    leaf: {length_in: [2.25, 4], outline: [lance, oblong, elliptic], ratio: 3, tip: [acute, taper], base: round, color: light, underside: [green, hairy], autumn: yellow, details: glossy}
    flower: {size_in: 0.55, count: 3, details: bare-twig}
    fruit: {color: [red, yellow], size_in: 0.85, ratio: 1.08, details: bloom}
    bark: {color: red-brown}
    account:
      look_for: A tall plum thicket with shiny, lance-shaped, slightly folded leaves and white-dotted red fruit.
      description: It resembles an oversized Chickasaw plum, and is now often merged with the creek plum of Texas. Suckers from the roots build rounded groves that are most often seen in the Ozarks and the eastern edge of the southern plains, where quail and rabbits hide in them and raccoons collect the fallen fruit. The name comes from a story that an early orchard variety sprang from a stone found in the crop of a goose shot in Tennessee.
      size: From 10 to 25 ft tall, the oldest stems at the center of the clump.
      leaves: Thin, bright green and 2¼ to 4 in long. The fine teeth curve inward, each with a tiny gland facing the notch.
      flowers: White, about ½ in wide, on short spurs before or with the first leaves in March and April.
      fruit: Thinly waxy and ¾ to 1 in long, ripening from June to August.
      bark: Smooth and chestnut brown, graying and scaling with age.
      twigs: Glossy red-brown with pale dots, seldom armed.
      habitat: Stream banks, rich floodplains, prairie edges and fencerows.
    similar:
      Prunus angustifolia: Lower and spinier, with leaves mostly under 2½ in.
      Prunus hortulana: Grows as a lone tree with flat leaves, blooming after they appear.
  - id: 820
    latin: Prunus nigra
    name: Canada plum
    other_names: [Canadian plum, Black plum]
    states: CT IA IL IN MA ME MI MN NH NJ NY OH VT WI
    frequency: occasional
    caution:
      poison: The stones contain cyanide compounds and have poisoned children.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 30], spread: 0.8, thorns: sometimes, details: crooked}
    leaf: {length_in: [2.5, 4.5], outline: [obovate, elliptic, ovate], ratio: 1.65, margin: [double, scalloped, toothed, fine], tip: taper, base: round, color: dark, underside: [green, pale, hairy], autumn: orange}
    flower: {color: [white, pink], size_in: 1.1, count: 3, eye: red, details: bare-twig}
    fruit: {color: [red, orange, yellow], size_in: 1.1, ratio: 1.2}
    bark: {type: scaly, color: dark-gray, twig: dark-brown, details: curls}
    account:
      look_for: A black-barked, spiny little tree with broad, blunt-toothed leaves and large white flowers that turn pink.
      description: The most northerly wild plum, found from New England through the Great Lakes states, often near old farms and portages. Its stiff, crooked, upright branches make a narrow, ragged crown. In wet springs a fungus swells many of the young plums into hollow, spongy bladders.
      size: Generally 10 to 20 ft tall, rarely 30 ft, the trunk dividing close to the ground.
      leaves: Alternate, dull and 2½ to 4½ in long, pinched to a slender tip. The rounded teeth end in glands, and two larger glands sit near the top of the stalk.
      flowers: A little over 1 in wide, with red sepals and reddish stalks, in threes and fours before the leaves in May.
      fruit: An oblong, orange-red plum about 1 in long, with almost no waxy film, in late August and September.
      bark: Blackish with gray pores when young, splitting vertically and curling back in plates.
      twigs: Dark and smooth, with gray-black buds and thorn-like side shoots up to 2 in long.
      habitat: River valleys, pasture edges and open hardwoods, especially on limestone soil.
    similar:
      Prunus americana: Narrower leaves have sharp teeth without glands, and the flowers stay white.
      Malus coronaria: Some leaves are lobed, and the fruit is a green apple.
  - id: 821
    latin: Prunus pensylvanica
    name: Pin cherry
    other_names: [Fire cherry, Bird cherry, Wild red cherry]
    states: CO CT GA IA IL IN KY MA MD ME MI MN MT NC ND NH NJ NY OH PA RI SD TN VA VT WI WV WY
    frequency: common
    caution:
      poison: Leaves, bark and pits all yield cyanide if swallowed.
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 50], spread: 0.55, density: sparse}
    leaf: {length_in: [2.5, 6], outline: [lance, oblong, ovate], ratio: 3, tip: taper, base: round, color: yellow-green, underside: green, autumn: orange, scent: faint, details: [glossy, red-stalk]}
    flower: {size_in: 0.5, count: 5}
    fruit: {color: red, size_in: 0.25, cluster: umbel, count: 4, details: stalked}
    bark: {color: red-brown, inner: orange, twig: red}
    account:
      look_for: Shiny red-brown bark with orange bands, narrow drooping leaves, and tiny red cherries on long separate stalks.
      description: A fast-growing pioneer that springs up by the thousand after fire, logging or windstorm in northern forests. Its seeds can wait in the soil for fifty years or more. The trees shelter young maples and spruces, then die in their shade at about thirty. In the Rockies it is usually a shrub.
      size: Commonly 10 to 30 ft tall, reaching 50 ft in the Appalachians, with a slim, straight trunk.
      leaves: Alternate, thin, hairless and 2½ to 6 in long, tapering gradually to a point and edged with tiny incurved teeth. They turn orange and red early.
      flowers: White and ½ in wide, about five from a single point, opening with the leaves from April to June.
      fruit: Light red, translucent and ¼ in across, like a glass-headed pin, in July and August.
      bark: Smooth and lustrous, with powdery horizontal pores, sometimes peeling in papery strips.
      twigs: Very slender and red, with several small buds bunched at the tip.
      habitat: Burns, clearings, roadsides and rocky ridges, confined to high elevations in the South.
    similar:
      Prunus serotina: Black fruit hangs in long clusters, and the leaf midrib is fuzzy beneath.
      Prunus virginiana: Leaves are broad and widest above the middle, and flowers form dense spikes.
      Betula lenta: Bark is similar but darker; it bears catkins and broader, straight-veined leaves.
  - id: 822
    latin: Prunus pumila
    name: Sand cherry
    other_names: [Sandcherry, Western sand cherry, Dwarf cherry]
    synonyms: [Prunus besseyi, Prunus susquehanae, Prunus depressa]
    states: AR CO CT DE IA IL IN KS KY MA MD ME MI MN MT NC ND NE NH NJ NY OH PA RI SD TN UT VA VT WI WV WY
    frequency: occasional
    caution:
      poison: The leaves and the seeds within the pits can produce cyanide.
    plant: {habit: shrub, form: open, height_ft: [0.5, 6], spread: 1.8}
    leaf: {length_in: [1.25, 2.75], outline: [oblanceolate, elliptic, obovate], ratio: 3.2, tip: [acute, round], stalk: 0.15, color: gray-green, underside: pale, autumn: red, details: glossy}
    flower: {size_in: 0.5, count: 3}
    fruit: {color: [black, purple], size_in: 0.5, cluster: umbel, count: 2, details: stalked}
    bark: {color: gray-brown, twig: red}
    account:
      look_for: A low or trailing cherry with narrow, upward-pointing leaves that are pale beneath and toothless toward the base.
      description: This dwarf cherry changes its posture with its home. It sends up wands through Great Lakes dunes, lies flat on ice-scoured river gravel in the Northeast, and makes a knee-high bush in the Nebraska Sandhills. Deep roots and rooting stems anchor it in shifting ground.
      size: From 6 in to 3 ft tall, or up to 6 ft on dunes.
      leaves: Alternate, slightly leathery, hairless and 1¼ to 2¾ in long, with low teeth on the outer part. They turn deep red in fall.
      flowers: White and ½ in wide, two to four together all along the stems in May and June.
      fruit: A shiny purple-black cherry about ½ in across, large for the plant, in July and August.
      bark: Gray-brown, with scattered light pores.
      twigs: Whip-like and red, graying in the second year, without spines.
      habitat: Dunes, beaches, cobble shores, pine barrens, sandy prairie and ledges.
    similar:
      Aronia melanocarpa: Broader leaves are toothed to the base, and the fruit has several small seeds.
      Salix humilis: Narrow leaves are woolly beneath, and the flowers are catkins.
  - id: 823
    latin: Prunus serotina
    name: Black cherry
    other_names: [Wild black cherry, Wild cherry, Rum cherry, Escarpment cherry, Southwestern black cherry]
    synonyms: [Padus serotina, Prunus virens, Prunus alabamensis]
    states: AL AR AZ CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NM NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    caution:
      poison: Leaves, twigs, bark and pits release cyanide; wilted leaves often kill cattle and horses.
    plant: {habit: tree, form: oval, height_ft: [25, 100], spread: 0.55}
    leaf: {length_in: [2, 5.5], outline: [elliptic, lance, oblong, ovate], ratio: 2.6, tip: [taper, acute], color: dark, underside: [pale, rusty, green], autumn: yellow, scent: faint, details: glossy}
    flower: {size_in: 0.35, cluster: raceme, count: 35, posture: hanging}
    fruit: {color: [black, purple, red], size_in: 0.38, cluster: raceme, count: 12, posture: hanging, details: calyx}
    bark: {type: scaly, color: dark-gray, inner: red-brown, relief: coarse}
    account:
      look_for: Blackish bark in upturned flakes like burnt chips, and shiny leaves with tawny fuzz along the lower midrib.
      description: The largest native cherry grows tall and clear-trunked on the Allegheny Plateau, where its red-brown wood is prized for furniture. Elsewhere it is more often a leaning, crooked tree of fencerows, planted by birds. Tent caterpillars web its forks in spring. Smaller-leaved races live in the canyons of Texas and the Southwest.
      size: Usually 40 to 80 ft tall, reaching 100 ft, with a trunk 2 to 3 ft thick; about 25 ft in the Southwest.
      leaves: Alternate, narrowly oval and 2 to 5½ in long, with fine, blunt, incurved teeth and a pair of tiny glands on the stalk. They turn yellow to orange.
      flowers: White and ⅓ in wide, in arching, finger-shaped clusters 4 to 6 in long, after the leaves from March to June.
      fruit: Strings of ⅜ in cherries that go from red to black in summer, each keeping a small star of sepals at its base.
      bark: Smooth, red-brown and cross-lined on young trees, breaking into dark scales on older ones.
      twigs: Slender and reddish under a gray film, with a sharp almond odor where broken.
      habitat: Hardwood forests, old fields and edges, on almost any soil that is not swampy.
    similar:
      Prunus virginiana: A shrub or small tree with broader, duller leaves and sharp, outward-pointing teeth.
      Prunus pensylvanica: Red cherries grow in small tufts, and the bark stays smooth.
      Oxydendrum arboreum: Bark is deeply furrowed, and sprays of dry capsules hang at the branch tips.
  - id: 824
    latin: Prunus subcordata
    name: Klamath plum
    other_names: [Sierra plum, Pacific plum, Oregon plum]
    states: CA OR
    frequency: occasional
    caution:
      poison: Swallowed kernels or foliage can cause cyanide poisoning.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 25], spread: 1.2, thorns: sometimes, details: crooked}
    leaf: {length_in: [1, 2.25], outline: [round, ovate, elliptic], ratio: 1.3, tip: [round, acute], base: round, underside: [pale, hairy, green], autumn: red}
    flower: {color: [white, pink], size_in: 0.65, count: 3}
    fruit: {color: [red, purple, yellow], size_in: 0.9, ratio: 1.15, details: bloom}
    bark: {type: scaly, color: gray-brown}
    account:
      look_for: Roundish, finely toothed leaves and oblong red plums on stiff, crooked, somewhat spiny branches.
      description: The only true plum native to the Pacific states forms scrubby thickets from the southern Sierra Nevada to western Oregon. It is most abundant in the Klamath and Modoc country, where it turns rimrock slopes scarlet in fall.
      size: Generally 3 to 10 ft tall, rarely a tree of 25 ft.
      leaves: Alternate, blunt and 1 to 2¼ in long, rounded or slightly heart-shaped at the base and sometimes downy below.
      flowers: White aging to pink, about ⅔ in wide, in twos to fours with the new leaves from March to May.
      fruit: Up to 1 in long, dark red, purplish or yellow, in August and September.
      bark: Gray-brown, fissured into thin scales.
      twigs: Reddish, with short spurs standing out at right angles.
      habitat: Rocky slopes, canyons and openings in pine or oak woods, below about 6,500 ft.
    similar:
      Prunus emarginata: Leaves are narrower, twigs are limber, and the fruit is pea-sized.
      Amelanchier alnifolia: Leaves are coarsely toothed on the outer half only, and petals are strap-shaped.
  - id: 825
    latin: Prunus umbellata
    name: Flatwoods plum
    other_names: [Hog plum, Sloe plum, Black sloe]
    synonyms: [Prunus mitis, Prunus injucunda]
    states: AL AR FL GA LA MS NC SC TN TX
    frequency: common
    caution:
      poison: Its seeds and wilted leaves are poisonous, forming cyanide.
    plant: {habit: [tree, shrub], form: round, height_ft: [8, 20], spread: 1, thorns: sometimes, details: crooked}
    leaf: {length_in: [1.25, 2.75], outline: [elliptic, oblong, obovate, lance], ratio: 2.1, tip: acute, stalk: 0.14, underside: [green, hairy], autumn: yellow}
    flower: {size_in: 0.55, count: 4, details: bare-twig}
    fruit: {color: [purple, black, red, yellow], size_in: 0.55, details: [bloom, stalked]}
    bark: {type: scaly, color: dark-gray, twig: dark-brown}
    account:
      look_for: A lone, fine-twigged little tree with small, flat leaves and marble-sized purple plums.
      description: In late winter this plum appears as a single puff of white beneath the pines, its blossoms set off by nearly black branches. It rarely suckers, growing instead on one leaning, lichen-spotted trunk with a flattish or rounded top. Crops are heavy only every few years, and deer, foxes and gopher tortoises gather the drops.
      size: About 8 to 20 ft tall and as wide, with a trunk seldom over 6 in thick.
      leaves: Alternate, oval and 1¼ to 2¾ in long, short-pointed, with very fine teeth that lack glands. The midrib is often hairy beneath.
      flowers: White and about ½ in wide, two to five on slender stalks from one bud, before the leaves from February to April.
      fruit: Round, waxy and a little over ½ in across, usually dark purple but sometimes red or yellow, from June to October.
      bark: Dark gray-brown, roughened by small, tight scales.
      twigs: Wiry and dark reddish brown, now and then ending in a weak spine.
      habitat: Sandy pinewoods, hammock edges, river bluffs and rocky Piedmont woods.
    similar:
      Prunus angustifolia: Forms thickets, with shiny, folded leaves whose teeth are gland-tipped.
      Prunus americana: Leaves are larger, long-pointed and doubly toothed, and the plums are 1 in wide.
  - id: 826
    latin: Prunus virginiana
    name: Chokecherry
    other_names: [Common chokecherry, Western chokecherry, Black chokecherry]
    synonyms: [Padus virginiana, Prunus demissa, Prunus melanocarpa]
    states: AR AZ CA CO CT DC DE GA IA ID IL IN KS KY MA MD ME MI MN MO MT NC ND NE NH NJ NM NV NY OH OK OR PA RI SD TN TX UT VA VT WA WI WV WY
    frequency: common
    caution:
      poison: The pits, leaves and stems release cyanide and have killed both children and livestock.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [6, 30], spread: 0.9}
    leaf: {length_in: [2, 4], outline: [obovate, elliptic, ovate], ratio: 1.8, tip: [acute, taper], base: round, color: dark, underside: [pale, green, hairy], autumn: orange, scent: faint, details: red-stalk}
    flower: {size_in: 0.4, cluster: raceme, count: 30, eye: yellow}
    fruit: {color: [wine, black, red, purple], size_in: 0.35, cluster: raceme, count: 14, posture: hanging}
    bark: {color: gray-brown, twig: gray-brown}
    account:
      look_for: Broad, abruptly pointed leaves with very fine, sharp teeth, and bottlebrush clusters of white flowers or dark cherries.
      description: One of the most widespread woody plants on the continent, suckering into thickets from New England roadsides to Great Basin canyons. Bears break down the branches for the fruit, and dozens of kinds of birds share it. Lumpy swellings of black knot fungus often give it away in winter.
      size: Usually 6 to 20 ft tall, sometimes a crooked tree of 30 ft.
      leaves: Alternate, thin and 2 to 4 in long, often widest above the middle, dull above and paler below. Two small glands sit at the top of the stalk.
      flowers: Round-petaled, about ⅜ in wide and heavily scented, in dense cylinders 3 to 6 in long from April to June.
      fruit: Shiny and ⅓ in across, dark red in the East and nearly black in the West, in July and August. No sepals remain at the base.
      bark: Gray-brown and fairly smooth, with dot-like pores that do not stretch into bands.
      twigs: Rank-smelling where broken, with pointed buds whose brown scales are pale-edged.
      habitat: Fencerows, stream banks, prairie draws, forest edges and mountain slopes, up to about 10,000 ft.
    similar:
      Prunus serotina: Narrower, glossy leaves have blunt teeth and fuzz along the midrib beneath.
      Prunus emarginata: Leaves are small and blunt, and the flowers are in short, flat clusters.
      Aronia melanocarpa: A lower shrub with flat clusters of several-seeded fruit.
