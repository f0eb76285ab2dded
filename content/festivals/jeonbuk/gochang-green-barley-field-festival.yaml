id: tour-511801
region: jeonbuk
lat: 35.375377
lng: 126.54328
address: 전북특별자치도 고창군 공음면 학원농장길 150
importance: 2
startDate: '2026-04-18'
endDate: '2026-05-10'
texts:
  ko:
    name: 고창 청보리밭 축제
    description: 보리는 이삭이 패고 아직 누렇게 익기 전에 가장 곱습니다. 그 몇 주 동안 고창 학원농장 일대의 완만한 언덕 약 77만 제곱미터가 초록으로 일렁입니다. 2004년에 시작된 이 축제의 주인공은 농사 풍경 그 자체입니다. 밭 사이 황톳길을 걸으며 바람이 이삭을 스치는 소리를 들어 보시기 바랍니다.
  en:
    name: Gochang Green Barley Field Festival
    description: Barley looks its best after the ears form and before they ripen to gold. For those few weeks, some 77 hectares of gentle hills around Hagwon Farm in Gochang sway in green. The farmland itself has been the star of this festival since 2004. Follow the red earth paths and listen to the wind brushing the grain.
  ja:
    name: 高敞青麦畑祭り
    description: 麦がいちばん美しいのは、穂が出てから黄金色に熟すまでの間です。その数週間、高敞の鶴苑農場一帯では、約77ヘクタールのなだらかな丘が緑に揺れます。2004年に始まったこの祭りの主役は、農の風景そのものです。赤土の小道を歩き、風が穂をなでる音に耳を澄ませてください。
  zh-Hans:
    name: 高敞青麦田节
    description: 大麦最美的时候，是已经抽穗、尚未转黄的那几周。此时高敞鹤苑农场一带约七十七公顷的缓坡上，处处绿浪起伏。这个节日始于2004年，主角就是田园风光本身。沿着田间的红土小路走走，听一听风拂麦穗的声音。
  es:
    name: Festival de los Campos de Cebada Verde de Gochang
    description: La cebada luce más cuando ya ha espigado y aún no se ha dorado. Durante esas semanas, unas 77 hectáreas de suaves colinas se mecen verdes en torno a la granja Hagwon de Gochang. El propio paisaje agrícola protagoniza esta fiesta desde 2004. Siga los caminos de tierra roja y escuche el viento entre las espigas.
  pt:
    name: Festival dos Campos de Cevada Verde de Gochang
    description: A cevada fica mais bonita quando já tem espigas e ainda não dourou. Nessas poucas semanas, cerca de 77 hectares de colinas suaves ondulam verdes ao redor da fazenda Hagwon, em Gochang. A própria paisagem agrícola é a estrela da festa desde 2004. Siga os caminhos de terra vermelha e ouça o vento roçar as espigas.
  vi:
    name: Lễ hội đồng lúa mạch xanh Gochang
    description: Lúa mạch đẹp nhất khi đã trổ bông mà chưa chín vàng. Trong vài tuần ấy, khoảng 77 héc-ta đồi thoai thoải quanh nông trại Hagwon ở Gochang dập dờn sắc xanh. Từ năm 2004, chính cảnh đồng quê là nhân vật chính của lễ hội. Hãy theo lối đất đỏ và lắng nghe gió lướt qua bông lúa.
  th:
    name: เทศกาลทุ่งบาร์เลย์เขียวโคชัง
    description: ข้าวบาร์เลย์งามที่สุดตอนออกรวงแล้วแต่ยังไม่สุกเหลือง ในไม่กี่สัปดาห์นั้น เนินเตี้ยราว 77 เฮกตาร์รอบฟาร์มฮักวอนในโคชังจะพลิ้วเป็นสีเขียว ทิวทัศน์ไร่นาคือตัวเอกของเทศกาลนี้มาตั้งแต่ ค.ศ. 2004 ลองเดินตามทางดินแดงแล้วฟังเสียงลมลูบรวงข้าว
  id:
    name: Festival Ladang Jelai Hijau Gochang
    description: Jelai tampak paling indah setelah berbulir dan sebelum menguning. Selama beberapa pekan itu, sekitar 77 hektare bukit landai di sekeliling Pertanian Hagwon, Gochang, berombak hijau. Sejak 2004, bintang festival ini adalah lanskap pertaniannya sendiri. Susuri jalan tanah merah dan dengarkan angin mengusap bulir-bulirnya.
