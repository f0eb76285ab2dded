id: tour-125562
region: gyeonggi
lat: 37.596066
lng: 126.826455
address: 경기도 고양시 덕양구 행주로15번길 89
importance: 2
category: history
placeType: fortress
designation: historic-site
texts:
  ko:
    name: 행주산성
    description: 한강 가의 이 야트막한 산에서 임진왜란의 큰 승리 하나가 나왔습니다. 1593년 권율 장군은 승병과 의병을 포함한 약 2300명으로 3만 명의 일본군을 물리쳤습니다. 화살을 한꺼번에 쏘는 화차가 활약했고, 여인들이 앞치마에 돌을 담아 날랐다는 이야기도 전합니다. 높은 돌벽을 기대하면 지나치기 쉽습니다. 숲길 옆으로 이어지는 흙 둔덕이 그보다 수백 년 앞서 쌓은 성벽입니다. 대첩비가 선 정상에서 보면 강과 절벽이 어떻게 뒤를 지켜 주었는지 알 수 있습니다.
  en:
    name: Haengjusanseong Fortress
    description: "This low hill beside the Han River saw one of Korea's great victories over the Japanese invasion. In 1593, General Gwon Yul and about 2,300 defenders, monks and volunteers among them, drove back thirty thousand attackers. Carts fired volleys of rocket arrows, and women are said to have carried stones in their aprons. Do not expect high stonework: the earthen bank along the woodland path is the wall, already centuries old by then. From the victory monument on top, see how river and cliffs protected the rear."
  ja:
    name: 幸州山城
    description: 漢江沿いのこの低い山は、文禄の役で朝鮮側が大勝した場所の一つです。1593年、権慄将軍は僧兵や義兵を含む約2300人で、3万の日本軍を退けました。火矢を一斉に放つ火車が活躍し、女性たちが前掛けで石を運んだとも伝えられます。高い石垣はありません。林の道沿いに続く土の高まりが、戦いの何百年も前に築かれた城壁です。戦勝碑の立つ山頂からは、川と崖が背後を守っていたことがよく分かります。
  zh-Hans:
    name: 幸州山城
    description: 汉江边的这座小山，见证了壬辰倭乱中的一场大捷。1593年，权栗将军率领包括僧兵和义兵在内的约2300人，击退了三万日军。能齐射火箭的战车发挥了威力，相传妇女们还用围裙搬运石块。这里没有高大的石墙，林间小路旁的土垄就是城墙，早在那场战斗的数百年前便已筑成。站在立有大捷碑的山顶，就能看出江水与峭壁如何护住了守军的后方。
  es:
    name: Fortaleza Haengjusanseong
    description: 'Esta colina junto al río Han vio una de las grandes victorias coreanas contra la invasión japonesa. En 1593, el general Gwon Yul y unos 2300 defensores, entre ellos monjes y voluntarios, rechazaron a treinta mil atacantes. Unos carros disparaban salvas de flechas cohete, y se dice que las mujeres acarreaban piedras en sus delantales. No espere altos muros: el terraplén que acompaña el sendero es la muralla, ya centenaria entonces. Desde el monumento de la cima, observe cómo el río y los acantilados protegían la retaguardia.'
  pt:
    name: Fortaleza Haengjusanseong
    description: 'Esta colina à beira do rio Han viu uma das grandes vitórias coreanas contra a invasão japonesa. Em 1593, o general Gwon Yul e cerca de 2300 defensores, entre eles monges e voluntários, repeliram trinta mil atacantes. Carroças disparavam saraivadas de flechas-foguete, e conta-se que as mulheres carregavam pedras nos aventais. Não espere muros altos: o aterro ao longo da trilha é a muralha, já centenária na época. Do monumento no topo, veja como o rio e os penhascos protegiam a retaguarda.'
  vi:
    name: Thành Haengjusanseong
    description: 'Ngọn đồi thấp bên sông Hàn này chứng kiến một trong những chiến thắng lớn trước quân Nhật xâm lược. Năm 1593, tướng Gwon Yul cùng khoảng 2300 người, có cả tăng binh và nghĩa binh, đẩy lui ba vạn quân địch. Hỏa xa bắn hàng loạt tên lửa, và tương truyền phụ nữ dùng tạp dề chuyển đá. Đừng tìm tường đá cao: bờ đất dọc lối rừng chính là tường thành, khi ấy đã hàng trăm năm tuổi. Từ bia chiến thắng trên đỉnh, bạn sẽ thấy dòng sông và vách núi che chở phía sau ra sao.'
  th:
    name: ป้อมแฮงจูซันซอง
    description: เนินเตี้ยริมแม่น้ำฮันนี้เป็นสมรภูมิที่เกาหลีได้ชัยครั้งใหญ่เหนือการรุกรานของญี่ปุ่น ใน ค.ศ. 1593 แม่ทัพควอนยุลกับกำลังราว 2,300 คน ซึ่งมีทั้งพระและอาสาสมัคร ขับไล่ข้าศึกสามหมื่นคนได้ มีการใช้รถยิงธนูไฟเป็นชุด และเล่ากันว่าผู้หญิงใช้ผ้ากันเปื้อนขนก้อนหิน ที่นี่ไม่มีกำแพงหินสูง คันดินข้างทางในป่าคือกำแพงป้อม ซึ่งตอนนั้นก็มีอายุหลายร้อยปีแล้ว จากอนุสาวรีย์บนยอดจะเห็นว่าแม่น้ำและหน้าผาช่วยป้องกันด้านหลังอย่างไร
  id:
    name: Benteng Haengjusanseong
    description: 'Bukit rendah di tepi Sungai Han ini menyaksikan salah satu kemenangan besar Korea atas invasi Jepang. Pada 1593, Jenderal Gwon Yul dan sekitar 2.300 pejuang, termasuk biksu dan sukarelawan, memukul mundur tiga puluh ribu penyerang. Kereta peluncur menembakkan hujan panah roket, dan konon para perempuan mengangkut batu dengan celemek. Jangan mencari tembok batu tinggi: tanggul tanah di sisi jalan hutan itulah bentengnya, yang kala itu pun sudah berabad-abad umurnya. Dari tugu di puncak, lihat bagaimana sungai dan tebing melindungi sisi belakang.'
