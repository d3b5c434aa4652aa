shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: wedge, stalk: 0.08, color: green, autumn: yellow}
  flower: {type: open, size_in: 0.2, petals: 5, count: 60, posture: erect, details: long-stamens}
  fruit: {type: follicles, color: brown, size_in: 0.12, parts: 5, posture: erect}
species:
  - id: 854
    latin: Spiraea alba
    name: White meadowsweet
    other_names: [Meadowsweet, Narrowleaf meadowsweet, Broadleaf meadowsweet]
    synonyms: [Spiraea latifolia, Spiraea septentrionalis]
    states: CT DC DE GA IA IL IN KY MA MD ME MI MN MO NC ND NH NJ NY OH PA RI SD TN VA VT WI WV
    frequency: common
    plant: {form: upright, height_ft: [2, 6], spread: 0.9}
    leaf: {length_in: [1.25, 2.75], outline: [oblanceolate, elliptic, lance], ratio: 3, margin: [toothed, fine, coarse], tip: acute, underside: [green, pale]}
    flower: {color: [white, pink], size_in: 0.25, cluster: panicle}
    fruit: {cluster: panicle}
    bark: {type: peeling, color: red-brown, twig: tan, relief: fine}
    account:
      look_for: Fuzzy white pyramids of tiny flowers atop wand-like stems with hairless, toothed leaves.
      description: A slender shrub that mingles with goldenrods and sedges and can pass for a wildflower. Small bees, beetles and butterflies crowd its blossoms. Midwestern plants have narrow, fine-toothed leaves and keep to wet ground. The New England form has broader, coarser leaves and pink-tinged flowers, and also invades dry pastures and rocky summits.
      size: Usually 2 to 4 ft tall, up to 6 ft.
      leaves: Alternate, closely spaced and 1¼ to 2¾ in long, nearly stalkless and green on both sides.
      flowers: Each ¼ in wide with a yellow or pink central ring, in branching clusters 2 to 6 in long from June to September.
      fruit: Five smooth, beaked pods ⅛ in long from each flower, standing in brown spires all winter.
      bark: Red-brown, eventually shedding in filmy strips.
      twigs: Wiry and little-branched, yellowish brown or purplish.
      habitat: Wet prairies, sedge meadows, shores, bog edges and old fields.
    similar:
      Spiraea tomentosa: Leaves are densely woolly beneath, and the flowers form a narrow, deep pink spire.
  - id: 855
    latin: Spiraea douglasii
    name: Douglas spirea
    other_names: [Hardhack, Rose spirea, Western spirea]
    synonyms: [Spiraea menziesii]
    states: CA ID MT OR WA
    frequency: common
    plant: {form: thicket, height_ft: [3, 8], spread: 1.2, density: dense}
    leaf: {length_in: [1.25, 4], outline: [oblong, elliptic], ratio: 2.7, margin: [toothed, coarse], tip: [round, acute], underside: [white-felt, pale, hairy, green]}
    flower: {color: [pink, magenta], cluster: panicle}
    fruit: {cluster: panicle}
    bark: {type: smooth, color: red-brown, twig: red-brown}
    account:
      look_for: Fluffy, upright, rose-pink plumes over a wetland thicket of oblong leaves toothed only near the tip.
      description: This spirea suckers so densely that it can take sole possession of a northwestern marsh, and its other name, hardhack, describes the work of getting through. It endures months of winter flooding. Inland plants often lack the wool beneath the leaves.
      size: Head-high as a rule, from 3 to 8 ft.
      leaves: Alternate and 1¼ to 4 in long, dark green above and usually gray-felted below.
      flowers: Tiny, with long stamens, crowded into blunt spikes 2 to 8 in tall from June to September.
      fruit: Shiny little pods ⅛ in long, in dark brown cones that last into the next summer.
      bark: Thin and reddish brown, dulling with age.
      twigs: Straight, slim and softly hairy in their first year.
      habitat: Lake margins, bogs, ditches and damp meadows, from sea level to about 6,500 ft.
    similar:
      Spiraea splendens: A low mountain shrub whose pink flowers form flat-topped cushions.
      Myrica gale: Leaves are fragrant and dotted with yellow resin, and the flowers are catkins.
  - id: 856
    latin: Spiraea lucida
    name: Shinyleaf spirea
    other_names: [Birchleaf spirea, White spirea]
    synonyms: [Spiraea betulifolia var. lucida]
    states: ID MT ND OR SD WA WY
    frequency: common
    plant: {form: thicket, height_ft: [1, 3], spread: 1.4, density: sparse}
    leaf: {length_in: [1, 3], outline: [ovate, obovate, elliptic], ratio: 1.55, margin: [coarse, double, toothed], tip: [round, acute], underside: [pale, green], autumn: orange, details: glossy}
    flower: {color: [white, cream, pink], cluster: flat}
    fruit: {cluster: flat}
    bark: {type: smooth, color: cinnamon, twig: tan}
    account:
      look_for: Flat, fuzzy white flower heads on knee-high stems with oval leaves coarsely toothed above the middle.
      description: One of the commonest low shrubs on dry forest floors in the northern Rockies and eastern Cascades. Its scattered, barely branched stems all rise from deep runners that survive even severe fire, and it blooms most freely in the years just after a burn.
      size: Only 1 to 2 ft tall, occasionally 3 ft.
      leaves: Alternate, hairless and 1 to 3 in long, somewhat shiny above and pale below, turning gold and copper.
      flowers: White or tinged pink and under ¼ in wide, in level-topped clusters 2 to 4 in across from June to August.
      fruit: Groups of five erect, beaked pods ⅛ in long, forming a flat brown head.
      bark: Cinnamon brown, thin and a little flaky.
      twigs: Smooth, yellowish and slender, often dying back after flowering.
      habitat: Open Douglas-fir and pine woods and rocky slopes, from the foothills to the subalpine zone.
    similar:
      Spiraea splendens: Flowers are rose pink, and the leaves are smaller and more finely toothed.
      Amelanchier alnifolia: Young plants have similar leaves, but on much longer stalks.
  - id: 857
    latin: Spiraea splendens
    name: Subalpine spirea
    other_names: [Mountain spirea, Rose meadowsweet, Rosy spirea]
    synonyms: [Spiraea densiflora]
    states: CA ID MT NV OR WA WY
    frequency: common
    plant: {form: mound, height_ft: [1, 3], spread: 1.4}
    leaf: {length_in: [0.5, 1.75], outline: [elliptic, ovate], ratio: 1.7, margin: [toothed, fine, coarse], tip: round, base: round, color: light, underside: [green, pale]}
    flower: {color: [pink, magenta], size_in: 0.15, cluster: flat}
    fruit: {cluster: flat}
    bark: {type: peeling, color: red-brown, twig: red-brown, relief: fine}
    account:
      look_for: Small, flat-topped puffs of vivid pink on a low shrub beside a mountain lake or stream.
      description: A compact spirea of the Sierra Nevada, Cascades and northern Rockies, often wedged between wet granite slabs with heathers and huckleberries. Protruding stamens give each fragrant cluster the look of a pincushion.
      size: About 1 to 3 ft tall and somewhat wider.
      leaves: Alternate, oval and ½ to 1¾ in long, blunt, nearly hairless and toothed around the outer half.
      flowers: Minute and rose-colored, packed in level or gently domed heads 1 to 2 in wide, from late June through August.
      fruit: Five glossy pods to a flower, each about ⅛ in long, drying brown.
      bark: Red-brown to gray, loosening in thin layers.
      twigs: Fine, smooth and freely branching.
      habitat: Moist rocky slopes, meadow borders and shores, from about 2,000 ft in the north to 11,000 ft in California.
    similar:
      Spiraea douglasii: Taller, with pink flowers in long, upright spikes.
      Spiraea lucida: Has white flowers and larger, coarsely toothed leaves, and grows on drier ground.
  - id: 858
    latin: Spiraea tomentosa
    name: Steeplebush
    other_names: [Hardhack, Rosy meadowsweet]
    states: AR CT DE GA IL IN KS KY LA MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: upright, height_ft: [2, 4], spread: 0.7, density: sparse}
    leaf: {length_in: [1, 2.5], outline: [elliptic, ovate, lance], ratio: 2.2, margin: [toothed, coarse, double], tip: [acute, round], color: dark, underside: [white-felt, rusty, hairy], autumn: orange}
    flower: {color: [pink, magenta], size_in: 0.16, cluster: spike}
    fruit: {cluster: spike, details: hairy}
    bark: {type: peeling, color: red-brown, twig: cinnamon, relief: fine}
    account:
      look_for: A narrow pink steeple of flowers on an unbranched stem, above leaves felted white or tan beneath.
      description: Stiff, knee-high to chest-high wands of steeplebush stand in groups across damp, sour pastures, where cattle leave them alone. The spire blooms from the top downward, so its tip is often browning while the base is still in bud. Bumblebees collect the pollen.
      size: From 2 to 4 ft tall, spreading slowly by suckers.
      leaves: Alternate, firm and 1 to 2½ in long, unevenly toothed, with a dark, wrinkled upper face. They often angle upward, showing the wool.
      flowers: Rose to purplish pink and very small, in a tapering cluster 3 to 8 in tall from July to September.
      fruit: Woolly pods about ⅛ in long that keep the steeple's shape through winter.
      bark: Purplish brown and thinly peeling once the fuzz wears off.
      twigs: Wrapped in rusty, cobwebby hair.
      habitat: Wet meadows, bogs, pond shores and abandoned fields on acid soil.
    similar:
      Spiraea alba: Leaves are hairless beneath, and the flower clusters are broader and white or pale pink.
  - id: 859
    latin: Spiraea virginiana
    name: Virginia spirea
    other_names: [Virginia meadowsweet, Appalachian spirea]
    states: AL GA KY NC OH PA TN VA WV
    frequency: scarce
    rare: true
    plant: {form: arching, height_ft: [2, 10], spread: 1.2}
    leaf: {length_in: [1.25, 3], outline: [oblanceolate, oblong, elliptic], ratio: 3, margin: [entire, toothed], tip: [acute, round], underside: pale}
    flower: {color: [cream, white], cluster: flat}
    fruit: {size_in: 0.08, cluster: flat}
    bark: {type: smooth, color: dark-gray, twig: brown}
    account:
      look_for: Flat, creamy flower clusters and narrow, nearly toothless leaves on a flood-scoured Appalachian riverbank.
      description: A federally threatened shrub that depends on violent floods to tear out the trees that would shade it. Seedlings are almost unknown; it spreads when pieces of root wash downstream and lodge among rocks. Dams have eliminated many colonies.
      size: From 2 to 10 ft tall, in dense clumps.
      leaves: Alternate and 1¼ to 3 in long, whitish beneath, with a tiny point and at most a few teeth near the tip.
      flowers: Less than ¼ in wide, in rounded or level heads 2 to 3 in across or more, from late May to July.
      fruit: Clusters of dry pods under ⅛ in long, seldom holding good seed.
      bark: Dark gray on mature stems.
      twigs: Upright or arching, greenish yellow to brown.
      habitat: Boulder bars, gravel banks and bedrock crevices along swift streams.
    similar:
      Spiraea alba: Leaves are sharply toothed throughout, and the flowers form a pyramid.
      Physocarpus opulifolius: Shares its riverbanks, but has lobed leaves and peeling bark.
