id: tour-507480
region: chungnam
lat: 36.079879
lng: 126.798691
address: 충청남도 서천군 한산면 충절로 1089
importance: 2
startDate: '2026-06-12'
endDate: '2026-06-14'
texts:
  ko:
    name: 한산모시문화제
    description: 잠자리 날개에 비길 만큼 가벼운 모시는 한국의 전통 여름 옷감입니다. 서천 한산에서는 약 1,500년 동안 풀 껍질을 가늘게 쪼개 실을 잇고 베틀로 짜 왔으며, 이 기술은 유네스코 인류무형문화유산입니다. 축제에서는 함께 길쌈하던 모습을 노래와 놀이로 보여 줍니다. 작은 베틀 앞에 앉아 몇 줄 직접 짜 보시기 바랍니다.
  en:
    name: Hansan Ramie Festival
    description: Ramie, Korea's traditional summer cloth, is so light that it is compared to dragonfly wings. For some 1,500 years, weavers in Hansan, Seocheon, have split the plant's bark into fine thread, a skill UNESCO lists as intangible heritage. Songs and folk performances show how villagers once worked together. Sit at a miniature loom and weave a few rows yourself.
  ja:
    name: 韓山モシ文化祭
    description: トンボの羽にたとえられるほど軽いモシは、からむしで織る韓国伝統の夏の布です。舒川の韓山では約1500年にわたり茎の皮を細く裂いて糸にし、織り続けてきました。その技はユネスコ無形文化遺産で、祭りでは共同作業の様子を歌と民俗芸能で伝えます。小さな織り機で、数段織ってみてください。
  zh-Hans:
    name: 韩山苎麻文化节
    description: 苎麻布是韩国传统的夏季衣料，轻得被比作蜻蜓翅膀。约一千五百年来，舒川韩山的人们把麻皮劈成细丝再上机织布，这门技艺已列入联合国教科文组织非物质文化遗产名录。节日里，歌谣和民俗表演再现村民一同纺织的情景。不妨坐到小织机前，亲手织上几行。
  es:
    name: Festival del Ramio de Hansan
    description: El ramio, tela tradicional del verano coreano, es tan ligero que se compara con alas de libélula. Desde hace unos 1500 años, las tejedoras de Hansan, en Seocheon, sacan hilos finos de su corteza, un oficio que es patrimonio inmaterial de la Unesco. Cantos y representaciones evocan el antiguo trabajo comunal. Siéntese ante un pequeño telar y teja unas pasadas.
  pt:
    name: Festival do Rami de Hansan
    description: O rami, tecido tradicional do verão coreano, é tão leve que o comparam a asas de libélula. Há cerca de 1.500 anos, as tecelãs de Hansan, em Seocheon, tiram fios finos da casca da planta, ofício que é patrimônio imaterial da Unesco. Cantos e encenações lembram o antigo trabalho coletivo. Sente-se a um pequeno tear e teça algumas carreiras.
  vi:
    name: Lễ hội vải gai Hansan
    description: Vải gai, chất liệu mùa hè truyền thống của Hàn Quốc, nhẹ đến mức được ví với cánh chuồn chuồn. Khoảng 1.500 năm qua, thợ dệt Hansan ở Seocheon tước vỏ cây thành sợi mảnh, một kỹ nghệ được UNESCO ghi danh là di sản phi vật thể. Lời ca và trò diễn tái hiện cảnh dân làng cùng dệt. Hãy ngồi vào khung cửi nhỏ và tự dệt vài hàng.
  th:
    name: เทศกาลผ้าป่านรามีฮันซาน
    description: ผ้าป่านรามีเป็นผ้าฤดูร้อนดั้งเดิมของเกาหลี เบาจนเปรียบกับปีกแมลงปอ ราว 1,500 ปีมาแล้วที่ช่างทอแห่งฮันซานในซอชอนฉีกเปลือกต้นป่านเป็นเส้นละเอียด ทักษะนี้เป็นมรดกภูมิปัญญาของยูเนสโก บทเพลงและการละเล่นในงานเล่าถึงการลงแรงทอผ้าร่วมกัน ลองนั่งหน้ากี่ตัวเล็กแล้วทอเองสักสองสามแถว
  id:
    name: Festival Kain Rami Hansan
    description: Rami, kain musim panas tradisional Korea, begitu ringan hingga diibaratkan sayap capung. Selama sekitar 1.500 tahun, penenun Hansan di Seocheon membelah kulit batangnya menjadi benang halus, keahlian yang diakui UNESCO sebagai warisan takbenda. Nyanyian dan pertunjukan rakyat menggambarkan gotong royong masa lalu. Duduklah di alat tenun mini dan tenun beberapa baris.
