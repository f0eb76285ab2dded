id: tour-125654
region: gangwon
lat: 38.175564
lng: 127.297602
address: 강원특별자치도 철원군 갈말읍 순담길 143-3
importance: 3
category: nature
placeType: valley
isTop100: true
texts:
  ko:
    name: 순담계곡과 한탄강 주상절리길
    description: 먼 옛날 북쪽에서 흘러온 용암이 골짜기를 메웠고, 한탄강은 그 땅을 다시 깎아 깊은 협곡을 냈습니다. 순담에서는 물에 닳은 밝은 화강암과 흰 모래밭이 드러납니다. 2021년에 열린 주상절리길은 여기서 드르니까지 3.6킬로미터를 이어지며, 많은 구간이 절벽에 매달려 있습니다. 걸으면서 가로로 켜켜이 갈라진 화강암과, 용암이 식으며 세로 기둥이 된 검은 현무암을 비교해 보시기 바랍니다. 중간에는 강 위로 둥글게 나간 유리 전망대도 있습니다.
  en:
    name: Sundam Valley and Hantangang Columnar Joint Trail
    description: Long ago, lava flowing from the north filled this valley, and the Hantangang River cut a new gorge through it. At Sundam, the water has exposed pale, polished granite and a rare patch of white sand. A trail opened in 2021 runs 3.6 kilometres from here to Deureuni, much of it hanging from the cliff. As you walk, compare the granite, split into horizontal sheets, with the dark basalt that cooled into upright columns. Along the way, a glass-floored lookout curves out over the river.
  ja:
    name: 蓴潭渓谷と漢灘江柱状節理の道
    description: はるか昔、北から流れてきた溶岩が谷を埋め、漢灘江がその大地を再び削って深い峡谷をつくりました。蓴潭では、水に磨かれた明るい花崗岩と白い砂地が見られます。2021年に開通した遊歩道はここからトゥルニまで3.6キロメートル続き、多くの区間が崖に取り付けられています。歩きながら、横に層をなして割れた花崗岩と、溶岩が冷えて縦の柱になった黒い玄武岩を見比べてください。途中には川の上へ弧を描くガラスの展望台もあります。
  zh-Hans:
    name: 莼潭溪谷与汉滩江柱状节理步道
    description: 远古时，从北方流来的熔岩填平了山谷，汉滩江又在其上切出一道深峡。在莼潭，可以看到被流水磨光的浅色花岗岩和一片难得的白沙滩。2021年开通的步道从这里向下游延伸3.6公里，许多路段悬挂在峭壁上。一路上请比较两种岩石，花岗岩横向裂成层层石板，黑色玄武岩则在冷却时形成了直立的石柱。途中还有一座弧形的玻璃观景台，伸出在江面之上。
  es:
    name: Valle de Sundam y Sendero de las Columnas del Hantangang
    description: Hace mucho, la lava llegada del norte rellenó este valle, y el río Hantangang abrió en ella un nuevo cañón. En Sundam, el agua ha dejado a la vista granito claro y pulido y un raro arenal blanco. Un sendero inaugurado en 2021 recorre 3,6 kilómetros desde aquí hasta Deureuni, en buena parte colgado del precipicio. Al caminar, compare el granito, partido en láminas horizontales, con el basalto oscuro que se enfrió en columnas verticales. En el trayecto, un mirador de suelo de cristal se curva sobre el río.
  pt:
    name: Vale de Sundam e Trilha das Colunas do Hantangang
    description: Há muito tempo, a lava vinda do norte encheu este vale, e o rio Hantangang abriu nela um novo cânion. Em Sundam, a água expôs um granito claro e polido e um raro trecho de areia branca. Uma trilha inaugurada em 2021 percorre 3,6 quilômetros daqui até Deureuni, em boa parte pendurada no paredão. Ao caminhar, compare o granito, partido em lâminas horizontais, com o basalto escuro que esfriou em colunas verticais. No trajeto, um mirante com piso de vidro faz uma curva sobre o rio.
  vi:
    name: Thung lũng Sundam và đường đá cột Hantangang
    description: Thuở xa xưa, dung nham từ phía bắc lấp đầy thung lũng, rồi sông Hantangang lại xẻ qua đó một hẻm vực mới. Ở Sundam, dòng nước để lộ đá granit sáng nhẵn và một bãi cát trắng hiếm thấy. Con đường mở năm 2021 chạy 3,6 kilômét từ đây đến Deureuni, nhiều đoạn treo trên vách đá. Khi đi, hãy so sánh granit nứt thành từng lớp ngang với bazan đen nguội lại thành cột đứng. Dọc đường có đài ngắm cảnh sàn kính uốn cong ra phía trên dòng sông.
  th:
    name: หุบเขาซุนดัมและเส้นทางเสาหินฮันทันกัง
    description: นานมาแล้วลาวาจากทางเหนือไหลมาถมหุบเขานี้ ก่อนที่แม่น้ำฮันทันกังจะกัดเซาะเป็นโกรกธารขึ้นใหม่ ที่ซุนดัม สายน้ำเผยให้เห็นหินแกรนิตสีอ่อนเกลี้ยงเกลาและหาดทรายขาวที่หาได้ยาก เส้นทางที่เปิดใน ค.ศ. 2021 ทอดยาว 3.6 กิโลเมตรจากที่นี่ถึงทือรือนี หลายช่วงแขวนอยู่กับหน้าผา ระหว่างเดินลองเทียบหินแกรนิตที่แตกเป็นแผ่นแนวนอน กับหินบะซอลต์สีดำที่เย็นตัวเป็นเสาแนวตั้ง กลางทางมีจุดชมวิวพื้นกระจกโค้งยื่นเหนือแม่น้ำ
  id:
    name: Lembah Sundam dan Jalur Kekar Tiang Hantangang
    description: Dahulu kala, lava dari utara memenuhi lembah ini, lalu Sungai Hantangang mengukir ngarai baru menembusnya. Di Sundam, air menyingkap granit pucat yang licin dan hamparan pasir putih yang langka. Jalur yang dibuka pada 2021 membentang 3,6 kilometer dari sini ke Deureuni, sebagian besar menggantung di tebing. Sambil berjalan, bandingkan granit yang terbelah menjadi lempeng mendatar dengan basal gelap yang membeku menjadi tiang tegak. Di tengah rute, anjungan berlantai kaca melengkung di atas sungai.
