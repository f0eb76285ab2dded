id: tour-126835
region: gyeongnam
lat: 35.269274
lng: 128.404435
address: 경상남도 함안군 삼기길 91 말이산고분군전시관
importance: 2
category: history
placeType: tomb
designation: historic-site
era: gaya
worldHeritageId: 1666
texts:
  ko:
    name: 말이산 고분군
    description: 말이산은 우두머리의 산이라는 뜻으로 풀이됩니다. 함안 읍내 곁으로 2킬로미터쯤 뻗은 낮은 능선에 아라가야의 왕과 귀족이 수백 년에 걸쳐 묻혔습니다. 아라가야는 쇠와 흙을 다루는 솜씨로 이름난 나라였습니다. 말에게 입히던 철갑옷이 거의 온전하게 나왔고, 13호분의 덮개돌에서는 별자리를 새긴 구멍들이 발견되었습니다. 함안박물관에서 토기 굽에 뚫린 불꽃 모양 구멍을 눈여겨본 뒤 능선에 올라 보십시오. 큰 봉분들이 물결처럼 이어집니다.
  en:
    name: Marisan Tumuli
    description: Marisan is usually explained as the mountain of the chiefs. For centuries, the kings and nobles of Ara Gaya were buried on this low ridge, which runs for about two kilometres beside the town of Haman. Their state was known for ironwork and pottery. Finds include an almost complete suit of horse armour, and a roof slab in Tomb 13 pitted with constellations. In Haman Museum, notice the flame-shaped openings in the pottery stands, then walk up to see the great mounds rolling away like waves.
  ja:
    name: 末伊山古墳群
    description: 末伊山は「首長の山」という意味だとされます。咸安の町のそばに約2キロ延びる低い尾根に、阿羅加耶の王と貴族が数百年にわたって葬られました。鉄と土器づくりの技で知られた国です。馬に着せた鉄のよろいがほぼ完全な形で出土し、13号墳の天井石からは星座を表すくぼみが見つかりました。咸安博物館で土器の脚に開けられた炎の形の透かしを見てから、尾根へ登ってみてください。大きな墳丘が波のように連なります。
  zh-Hans:
    name: 末伊山古坟群
    description: '“末伊山”一般被解释为“首领之山”。这道低矮的山梁在咸安城区旁延伸约两公里，数百年间，阿罗伽倻的国王和贵族都葬在这里。这个小国以冶铁和制陶闻名。墓群中出土过一套近乎完整的铁马甲，13号墓的盖石上还发现了凿成星座的小孔。先到咸安博物馆留意陶器高足上的火焰形镂孔，再登上山梁，看巨大的坟丘如波浪般起伏远去。'
  es:
    name: Túmulos de Marisan
    description: Marisan suele interpretarse como la montaña de los jefes. Durante siglos, los reyes y nobles de Ara Gaya fueron enterrados en esta loma de unos dos kilómetros junto a Haman. Su Estado destacaba por el hierro y la cerámica. Entre los hallazgos hay una armadura de caballo casi completa y, en la tumba 13, una losa del techo con constelaciones horadadas. En el Museo de Haman, fíjese en los calados en forma de llama de las vasijas, y suba luego a ver los grandes túmulos sucederse como olas.
  pt:
    name: Túmulos de Marisan
    description: Marisan costuma ser explicado como a montanha dos chefes. Por séculos, reis e nobres de Ara Gaya foram sepultados nesta crista baixa, de cerca de dois quilômetros, ao lado de Haman. O Estado era conhecido pelo ferro e pela cerâmica. Entre os achados há uma armadura de cavalo quase completa e, no túmulo 13, uma laje do teto com constelações cavadas. No Museu de Haman, repare nos recortes em forma de chama nos pés dos vasos, e depois suba para ver os grandes túmulos se sucedendo como ondas.
  vi:
    name: Khu mộ cổ Marisan
    description: Marisan thường được hiểu là núi của các thủ lĩnh. Suốt nhiều thế kỷ, vua và quý tộc Ara Gaya được an táng trên dải đồi thấp dài khoảng hai cây số cạnh thị trấn Haman. Tiểu quốc này nổi tiếng về nghề sắt và gốm. Hiện vật có bộ giáp ngựa gần như nguyên vẹn, và phiến đá nắp mộ số 13 đục hình các chòm sao. Ở Bảo tàng Haman, hãy để ý lỗ hình ngọn lửa trên chân đồ gốm, rồi lên đồi ngắm những gò mộ lớn nối nhau như sóng.
  th:
    name: กลุ่มสุสานโบราณมารีซาน
    description: ชื่อมารีซานมักตีความว่าภูเขาของผู้นำ กษัตริย์และขุนนางอาราคายาถูกฝังต่อเนื่องหลายศตวรรษบนสันเนินเตี้ยยาวราวสองกิโลเมตรข้างเมืองฮามัน รัฐนี้ขึ้นชื่อด้านงานเหล็กและเครื่องปั้นดินเผา สิ่งที่พบมีเกราะม้าเกือบครบชุด และแผ่นหินเพดานสุสานหมายเลข 13 ที่เจาะหลุมเป็นกลุ่มดาว ที่พิพิธภัณฑ์ฮามัน ลองสังเกตช่องรูปเปลวไฟบนเชิงภาชนะ แล้วเดินขึ้นไปดูเนินสุสานใหญ่ที่เรียงต่อกันดุจคลื่น
  id:
    name: Makam Kuno Marisan
    description: Marisan lazim diartikan gunung para pemimpin. Selama berabad-abad, raja dan bangsawan Ara Gaya dimakamkan di punggung bukit rendah sepanjang sekitar dua kilometer di samping kota Haman. Negeri mereka terkenal dengan besi dan tembikarnya. Temuannya mencakup zirah kuda yang hampir utuh, serta lempeng atap Makam 13 yang dilubangi membentuk rasi bintang. Di Museum Haman, perhatikan lubang berbentuk nyala api pada kaki tembikar, lalu naiklah untuk melihat gundukan besar berderet bagai ombak.
