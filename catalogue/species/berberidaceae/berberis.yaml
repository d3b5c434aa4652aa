shared:
  plant: {habit: shrub}
  leaf: {type: pinnate, arrangement: alternate, persistence: evergreen, margin: spiny, tip: [bristle, acute]}
  flower: {color: [yellow], type: cup, size_in: 0.35, cluster: raceme, petals: 6}
  fruit: {type: berry, cluster: raceme}
  bark: {color: gray-brown, inner: yellow}
species:
  - id: 115
    latin: Berberis aquifolium
    name: Tall Oregon grape
    other_names: [Oregon grape, Hollyleaf barberry, Oregon grape-holly]
    synonyms: [Mahonia aquifolium]
    states: CA ID MT OR WA
    frequency: common
    plant: {form: upright, height_ft: [3, 10], spread: 0.8}
    leaf: {length_in: [5, 12], outline: [ovate, elliptic, lance], ratio: 2.1, base: oblique, veins: looping, stalk: 0.2, leaflets: [5, 9], leaflet_in: 2.5, color: dark, underside: green, autumn: wine, details: glossy}
    flower: {count: 30, posture: erect}
    fruit: {color: [blue, purple], size_in: 0.35, ratio: 1.15, details: bloom}
    bark: {twig: red-brown}
    account:
      look_for: Upright stems with very shiny, hollylike leaflets, five to nine to a leaf.
      description: Oregon's state flower is a stiff evergreen that suckers into loose clumps. Its new growth is coppery, and in winter sun old leaves turn bronze or purple. Much used in landscaping, it has escaped in parts of the East and in Europe.
      size: Usually 3 to 6 ft tall, stretching to 10 ft among other shrubs.
      leaves: Alternate, compound and 5 to 12 in long. Each spine-toothed leaflet is about twice as long as wide, with a single main vein.
      flowers: Bright yellow, fragrant and ⅓ in wide, in crowded upright clusters at the stem tips from March to May.
      fruit: Dark blue berries about ⅓ in long with a pale waxy coat, in grapelike bunches by late summer.
      bark: Gray-brown and lightly fissured, over vivid yellow wood.
      twigs: Thornless and sparingly branched, green to reddish when young.
      habitat: Open woods, rocky slopes, forest edges and fencerows, from sea level to about 7,000 ft.
    similar:
      Berberis nervosa: Knee-high, with 9 to 21 leaflets that each have several veins from the base.
      Berberis repens: Creeps, usually under 1 ft tall, with dull, rounder leaflets.
  - id: 116
    latin: Berberis canadensis
    name: American barberry
    other_names: [Allegheny barberry]
    states: AL GA IL IN KY MD MO NC PA SC TN VA WV
    frequency: scarce
    plant: {form: arching, height_ft: [1.5, 6], spread: 1, density: sparse, thorns: always}
    leaf: {type: simple, arrangement: [alternate, whorled], persistence: deciduous, length_in: [0.75, 3], outline: [oblanceolate, obovate], ratio: 2.3, margin: [toothed, spiny], tip: round, base: wedge, veins: faint, stalk: 0.15, color: green, underside: pale, autumn: red, details: clustered}
    flower: {size_in: 0.3, count: 8, posture: hanging}
    fruit: {color: [red], size_in: 0.35, ratio: 1.5, count: 6, posture: hanging}
    bark: {twig: red-brown}
    account:
      look_for: Three-pronged spines beneath tufts of spoon-shaped leaves that have a few widely spaced, bristly teeth.
      description: The only barberry native to the East is now met far less often than the invasive Japanese barberry, which has toothless leaves and mostly single spines. Because it hosts wheat stem rust, government crews destroyed it by the million. Despite its Latin name, it does not grow in Canada.
      size: Mostly 1½ to 4 ft tall, rarely 6 ft, in thin colonies.
      leaves: Clustered on short spurs, ¾ to 3 in long and grayish beneath, with 3 to 12 teeth on each side.
      flowers: Yellow, with notched petals, up to a dozen in a short drooping cluster in April and May.
      fruit: Oval scarlet berries about ⅓ in long, coloring in late summer.
      bark: Thin and grayish, yellow just under the surface.
      twigs: Slender, finely warty, and purplish or red-brown in their second year.
      habitat: Dry open woods, glades and bluffs, usually on limestone or other basic rock.
  - id: 117
    latin: Berberis fremontii
    name: Fremont's barberry
    other_names: [Fremont's mahonia, Desert barberry]
    synonyms: [Mahonia fremontii]
    states: AZ CA CO NM NV UT
    frequency: occasional
    plant: {form: bushy, height_ft: [4, 15], spread: 1.1, density: dense}
    leaf: {type: [pinnate, trifoliate], length_in: [1.25, 4], outline: [ovate, elliptic], ratio: 1.6, base: flat, veins: faint, stalk: 0.1, leaflets: [3, 9], leaflet_in: 0.75, color: blue-green, underside: pale}
    flower: {size_in: 0.45, count: 5}
    fruit: {also: dry, color: [wine, yellow, red, purple, blue], size_in: 0.6, ratio: 1, count: 4, details: bloom}
    bark: {twig: gray-brown}
    account:
      look_for: A big blue-gray shrub with small, crimped, fiercely spiny leaflets and hollow, puffy berries.
      description: A characteristic shrub of Colorado Plateau canyons, easy to find at Grand Canyon, Capitol Reef and Canyonlands. In bloom the whole bush turns yellow, and its honey scent carries well down the trail.
      size: Commonly 4 to 8 ft tall and as wide, sometimes 15 ft.
      leaves: Evergreen and 1¼ to 4 in long, with three to nine rigid leaflets. The end one is at most 1 in long and not much narrower than the rest.
      flowers: Golden cups nearly ½ in across, three to twelve in a loose cluster, from April to June.
      fruit: Round and often over ½ in wide, yellowish to dull red or purplish, becoming dry and inflated in summer.
      bark: Gray-brown, shredding on the oldest trunks.
      twigs: Stiff, smooth and tan to grayish purple, with leaves bunched on short side shoots.
      habitat: Slickrock benches, dry washes and pinyon-juniper woodland, from about 3,000 to 7,500 ft.
    similar:
      Berberis haematocarpa: The end leaflet is long and narrow, and the smaller red berries are solid and juicy.
      Quercus turbinella: Its spiny gray leaves are borne singly, and it has acorns.
  - id: 118
    latin: Berberis haematocarpa
    name: Red barberry
    other_names: [Red mahonia, Algerita]
    synonyms: [Mahonia haematocarpa]
    states: AZ CA CO NM NV TX
    frequency: occasional
    plant: {form: bushy, height_ft: [3, 12], spread: 1, density: dense}
    leaf: {type: [pinnate, trifoliate], length_in: [1.5, 4], outline: [lance, ovate], ratio: 3, base: wedge, veins: faint, stalk: 0.08, leaflets: [3, 9], leaflet_in: 1.1, color: gray-green, underside: pale}
    flower: {count: 5}
    fruit: {color: [red, wine], size_in: 0.3, ratio: 1, count: 4}
    bark: {twig: gray}
    account:
      look_for: Prickly gray-blue compound leaves that end in a long, narrow leaflet, and juicy blood-red berries.
      description: A dense, rounded evergreen of the belt where desert gives way to oak and juniper, especially common below Arizona's Mogollon Rim. Quail and rabbits hide under its armored foliage, and songbirds quickly clear the fruit.
      size: Usually 3 to 8 ft tall, reaching 12 ft along washes.
      leaves: Alternate, 1½ to 4 in long, most often with five thick leaflets, each bearing two to four spines on a side. The last is up to 1½ in long.
      flowers: Yellow and sweet-smelling, ⅓ in wide, in open sprays of three to seven between February and May.
      fruit: Red to purplish red, round and about ⅓ in across, ripe from June to August.
      bark: Grayish and shallowly split, with deep yellow wood beneath.
      twigs: Rigid and gray to purplish. All the spines are on the leaves.
      habitat: Rocky slopes, canyons, chaparral and desert grassland, from 3,000 to 7,500 ft.
    similar:
      Berberis fremontii: The end leaflet is short and broad, and the larger fruit is dry and hollow.
      Berberis trifoliolata: Always has three leaflets, all attached at one point.
  - id: 119
    latin: Berberis nervosa
    name: Cascade Oregon grape
    other_names: [Dull Oregon grape, Low Oregon grape, Longleaf mahonia, Cascade barberry]
    synonyms: [Mahonia nervosa]
    states: CA ID OR WA
    frequency: common
    plant: {form: thicket, height_ft: [0.5, 6], spread: 1.8}
    leaf: {arrangement: [alternate, whorled], length_in: [10, 24], outline: [ovate, lance], ratio: 2.2, base: oblique, veins: three, stalk: 0.2, leaflets: [9, 21], leaflet_in: 2.2, color: dark, underside: green, autumn: wine, details: clustered}
    flower: {count: 40, posture: erect}
    fruit: {color: [blue, purple], size_in: 0.38, ratio: 1.1, posture: erect, details: bloom}
    bark: {color: brown, twig: tan}
    account:
      look_for: A low rosette of long, fernlike leaves made of many leathery, spine-toothed leaflets.
      description: With salal and sword fern, this evergreen covers the floor of Douglas-fir forests west of the Cascade crest. It spreads by underground stems and endures deep shade. Plants exposed to winter sun flush red or purple.
      size: Generally 6 in to 2 ft tall in wide patches, with a few colonies reaching 6 ft.
      leaves: From 10 to 24 in long, with 9 to 21 flat, only slightly shiny leaflets. Three or more veins run from the base of each.
      flowers: Yellow and about ⅓ in wide, in erect, narrow clusters up to 8 in long at the center of the rosette, from March to June.
      fruit: Strings of powdery blue berries a little over ⅓ in wide, ripening in August and September.
      bark: Yellowish brown, on a short and usually unbranched stem.
      twigs: The stem tip is ringed by stiff, pointed bud scales about 1 in long that persist for years.
      habitat: Dry to moist conifer forest, from sea level to about 6,000 ft.
    similar:
      Berberis aquifolium: Taller, with five to nine very glossy leaflets that have one main vein.
      Berberis repens: Has only three to seven rounded leaflets.
  - id: 120
    latin: Berberis nevinii
    name: Nevin's barberry
    other_names: [Nevin's mahonia]
    synonyms: [Mahonia nevinii]
    states: CA
    frequency: scarce
    rare: true
    plant: {form: bushy, height_ft: [3, 13], spread: 1.1, density: dense}
    leaf: {type: [pinnate, trifoliate], length_in: [1.5, 4], outline: [lance, elliptic], ratio: 3.3, base: wedge, veins: faint, stalk: 0.1, leaflets: [3, 5], leaflet_in: 1.2, color: blue-green, underside: pale}
    flower: {size_in: 0.3, count: 6}
    fruit: {color: [red, orange], size_in: 0.25, ratio: 1, count: 5}
    bark: {twig: red-brown}
    account:
      look_for: Narrow, nearly flat blue-green leaflets edged with fine bristles, on a large shrub with small red berries.
      description: This federally endangered shrub survives in a scattering of small stands in Los Angeles, San Bernardino and Riverside counties. Suburbs and flood channels have replaced most of its habitat, and seedlings are seldom found. It is far more numerous in gardens.
      size: Between 3 and 13 ft tall, forming a broad dome.
      leaves: Evergreen, 1½ to 4 in long, with three or five dull leaflets, the end one longest. Young foliage is tinged pink.
      flowers: Clear yellow and about ⅓ in wide, in many short, loose clusters from February to May.
      fruit: Round, juicy and ¼ in wide, yellowish red to red by early summer.
      bark: Gray-brown, roughening on old stems.
      twigs: Long and stiff, brownish purple, lined with short leafy spurs.
      habitat: Sandy or gravelly wash margins and steep slopes in chaparral and sage scrub, mostly below 2,500 ft.
    similar:
      Berberis aquifolium: Leaflets are much larger and glossy green, and the berries are blue.
  - id: 121
    latin: Berberis repens
    name: Creeping Oregon grape
    other_names: [Creeping mahonia, Creeping barberry, Oregon grape]
    synonyms: [Mahonia repens, Berberis aquifolium var. repens]
    states: AZ CA CO ID MN MT ND NE NM NV OR SD TX UT WA WY
    frequency: common
    plant: {form: mat, height_ft: [0.3, 2], spread: 3}
    leaf: {type: [pinnate, trifoliate], length_in: [4, 10], outline: [ovate, elliptic, round], ratio: 1.45, tip: [acute, round, bristle], base: round, veins: looping, stalk: 0.35, leaflets: [3, 7], leaflet_in: 2, color: blue-green, underside: pale, autumn: red}
    flower: {count: 25, posture: erect}
    fruit: {color: [blue, purple], size_in: 0.33, ratio: 1.15, details: bloom}
    bark: {twig: brown}
    account:
      look_for: Ankle-high sprigs of dull, hollylike leaflets that turn red or purple in cold weather.
      description: The most widespread Oregon grape is a ground cover in forests throughout the Rocky Mountains. What look like separate little plants are shoots from one network of buried stems, which resprouts readily after fire.
      size: Usually 4 to 12 in tall, rarely 2 ft.
      leaves: Alternate and evergreen, 4 to 10 in long, with three to seven broad leaflets. They are matte bluish green above, paler below, and edged with many weak spines.
      flowers: Yellow, scented and ⅓ in wide, in short, dense clusters from April to June, soon after the snow goes.
      fruit: Small bunches of frosted blue berries, each ⅓ in long, taken by grouse and bears in late summer.
      bark: Thin, grayish or purplish brown, and yellow inside.
      twigs: Short, wiry and unarmed, each with only a few leaves.
      habitat: Dry slopes under pine, Douglas-fir, aspen or oak, from the foothills to about 10,000 ft.
    similar:
      Berberis aquifolium: Stands 3 ft or taller, with glossy leaflets about twice as long as wide.
      Toxicodendron rydbergii: Western poison ivy has three thin, spineless leaflets and whitish berries.
  - id: 122
    latin: Berberis trifoliolata
    name: Agarita
    other_names: [Algerita, Agarito]
    synonyms: [Mahonia trifoliolata]
    states: AZ NM TX
    frequency: common
    plant: {form: bushy, height_ft: [3, 10], spread: 1.2}
    leaf: {type: trifoliate, length_in: [1.5, 4], outline: [lance, oblong], ratio: 3, base: wedge, veins: looping, stalk: 0.6, leaflets: [3, 3], leaflet_in: 1.6, color: gray-green, underside: [pale, green]}
    flower: {size_in: 0.4, cluster: axil, count: 5}
    fruit: {color: [red], size_in: 0.35, ratio: 1, cluster: axil, count: 4}
    bark: {twig: red-brown}
    account:
      look_for: Three hard, needle-pointed gray-green leaflets spreading from the tip of each leafstalk.
      description: A familiar evergreen of Texas pastures and fence lines, where birds drop its seeds. It is one of the first shrubs to flower and hums with bees on warm late-winter days. Tree seedlings often get their start inside it, out of reach of deer and goats.
      size: Typically 3 to 6 ft tall, occasionally 10 ft.
      leaves: Alternate, with three stalkless leaflets 1 to 2½ in long, each cut into three to seven spiny points and often marbled with pale veins.
      flowers: Saffron yellow, honey-scented and under ½ in wide, in small clusters along the branches from February to April.
      fruit: Bright red berries about ⅓ in across, ripe from late April to July.
      bark: Gray to dark brown and flaking, over yellow wood.
      twigs: Stiff and thornless, reddish when new.
      habitat: Limestone hills, mesquite brush, open juniper woods and desert grassland, up to about 6,500 ft.
    similar:
      Berberis haematocarpa: Most leaves have five or more leaflets along a central stalk.
