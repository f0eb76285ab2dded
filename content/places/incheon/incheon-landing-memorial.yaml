id: tour-130060
region: incheon
lat: 37.419473
lng: 126.653491
address: 인천광역시 연수구 청량로 138
importance: 2
category: history
placeType: museum
era: modern
texts:
  ko:
    name: 인천상륙작전기념관
    description: '1950년 9월, 국군과 유엔군은 한반도 동남쪽 끝까지 밀려나 있었습니다. 그달 15일 맥아더 장군이 지휘하는 부대가 전선 훨씬 뒤쪽의 인천에 상륙했고, 약 2주 만에 서울을 되찾았습니다. 조수 차가 워낙 커서 배를 댈 수 있는 시간이 짧은 위험한 작전이었습니다. 1984년에 문을 연 기념관은 그 계획과 전투를 지도와 장비로 보여 줍니다. 긴 화강암 계단 위의 기념탑에서 바다를 바라보며, 그때 목숨을 잃은 군인과 주민들을 함께 떠올려 보십시오.'
  en:
    name: Incheon Landing Memorial Hall
    description: By September 1950, South Korean and United Nations forces had been pushed into the peninsula's southeastern corner. On the fifteenth, troops under General MacArthur landed at Incheon, far behind the front, and retook Seoul within about two weeks. It was a gamble, because enormous tides left only brief chances to reach the shore. Opened in 1984, this hall explains the planning and fighting through maps and equipment. Climb the granite stairs to the monument, face the sea, and remember the soldiers and residents who died.
  ja:
    name: 仁川上陸作戦記念館
    description: '1950年9月、韓国軍と国連軍は朝鮮半島の南東の隅まで追い詰められていました。その15日、マッカーサー将軍率いる部隊が前線のはるか後方の仁川に上陸し、約二週間でソウルを奪回します。干満の差が非常に大きく、接岸できる時間がわずかしかない危険な作戦でした。1984年に開館した記念館は、その計画と戦闘を地図や装備で紹介しています。花崗岩の階段を上って記念塔から海を望み、命を落とした兵士と住民に思いをはせてください。'
  zh-Hans:
    name: 仁川登陆作战纪念馆
    description: '1950年9月，韩国军队和联合国军已退守半岛东南一隅。当月15日，麦克阿瑟将军指挥的部队在远离前线的后方仁川登陆，约两周后夺回首尔。这里潮差极大，能够靠岸的时间很短，因此行动风险很高。纪念馆于1984年开放，通过地图和装备介绍作战的筹划与经过。请沿花岗岩台阶登上纪念塔，面向大海，缅怀当年丧生的军人和居民。'
  es:
    name: Memorial del Desembarco de Incheon
    description: En septiembre de 1950, las fuerzas surcoreanas y de las Naciones Unidas estaban arrinconadas en el sureste de la península. El día quince, las tropas del general MacArthur desembarcaron en Incheon, muy por detrás del frente, y recuperaron Seúl en unas dos semanas. Fue una apuesta arriesgada, pues las enormes mareas dejaban poco tiempo para alcanzar la costa. Abierto en 1984, el memorial explica los planes y los combates con mapas y equipo militar. Suba la escalinata de granito hasta el monumento, mire al mar y recuerde a los soldados y vecinos que murieron.
  pt:
    name: Memorial do Desembarque de Incheon
    description: Em setembro de 1950, as forças sul-coreanas e das Nações Unidas estavam encurraladas no sudeste da península. No dia quinze, tropas do general MacArthur desembarcaram em Incheon, muito atrás da frente de batalha, e retomaram Seul em cerca de duas semanas. Foi uma aposta arriscada, pois as marés enormes davam pouco tempo para alcançar a costa. Aberto em 1984, o memorial explica os planos e os combates com mapas e equipamentos. Suba a escadaria de granito até o monumento, olhe para o mar e lembre os soldados e moradores que morreram.
  vi:
    name: Nhà tưởng niệm Cuộc đổ bộ Incheon
    description: Tháng 9 năm 1950, quân Hàn Quốc và Liên Hợp Quốc bị dồn về góc đông nam bán đảo. Ngày 15, lực lượng do tướng MacArthur chỉ huy đổ bộ lên Incheon, sâu phía sau chiến tuyến, và chiếm lại Seoul trong khoảng hai tuần. Đó là một nước đi mạo hiểm, vì biên độ thủy triều quá lớn chỉ cho phép cập bờ trong thời gian ngắn. Mở cửa năm 1984, nhà tưởng niệm trình bày kế hoạch và trận đánh qua bản đồ, khí tài. Hãy lên bậc đá tới tượng đài, nhìn ra biển và tưởng nhớ những binh sĩ cùng cư dân đã thiệt mạng.
  th:
    name: หออนุสรณ์การยกพลขึ้นบกที่อินชอน
    description: เดือนกันยายน ค.ศ. 1950 กองกำลังเกาหลีใต้และสหประชาชาติถูกรุกจนเหลือเพียงมุมตะวันออกเฉียงใต้ของคาบสมุทร วันที่ 15 กองทหารของนายพลแมกอาเธอร์ขึ้นบกที่อินชอนซึ่งอยู่ลึกหลังแนวรบ และยึดโซลคืนได้ในราวสองสัปดาห์ ปฏิบัติการนี้เสี่ยงมาก เพราะระดับน้ำขึ้นลงต่างกันจนมีเวลาเข้าฝั่งเพียงสั้น ๆ หออนุสรณ์เปิดใน ค.ศ. 1984 อธิบายแผนและการรบด้วยแผนที่กับยุทโธปกรณ์ ลองขึ้นบันไดแกรนิตไปที่อนุสาวรีย์ มองทะเล และรำลึกถึงทหารกับชาวเมืองที่เสียชีวิต
  id:
    name: Gedung Peringatan Pendaratan Incheon
    description: Pada September 1950, pasukan Korea Selatan dan Perserikatan Bangsa-Bangsa terdesak ke sudut tenggara semenanjung. Tanggal lima belas, pasukan Jenderal MacArthur mendarat di Incheon, jauh di belakang garis depan, dan merebut kembali Seoul dalam sekitar dua pekan. Operasi itu berisiko, sebab pasang surut yang sangat besar hanya memberi waktu singkat untuk mencapai pantai. Dibuka pada 1984, gedung ini menjelaskan rencana dan pertempurannya lewat peta serta perlengkapan. Naiki tangga granit ke tugu, pandanglah laut, dan kenanglah prajurit serta warga yang tewas.
