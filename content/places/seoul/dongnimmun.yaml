id: tour-127425
region: seoul
lat: 37.572453
lng: 126.959514
address: 서울특별시 서대문구 현저동
importance: 2
category: history
placeType: monument
designation: historic-site
era: korean-empire
texts:
  ko:
    name: 독립문
    description: 조선은 오랫동안 이 근처의 영은문에서 중국 사신을 맞았습니다. 그 문이 헐린 뒤 서재필과 독립협회가 성금을 모아, 자주국임을 알리는 이 화강암 문을 1896년에 짓기 시작했습니다. 파리의 개선문을 본떴고 높이는 14미터가 조금 넘습니다. 아치 꼭대기에는 왕실의 오얏꽃이, 그 위에는 태극기 사이로 한쪽은 한글, 다른 쪽은 한자로 쓴 이름이 새겨져 있습니다. 앞에 선 두 돌기둥은 영은문의 주춧돌입니다.
  en:
    name: Dongnimmun Independence Gate
    description: For centuries Joseon received Chinese envoys at a gate near this spot. After it was pulled down, Seo Jae-pil and the Independence Club collected donations for this granite arch, begun in 1896 to declare Korea a sovereign state. Modelled on the Arc de Triomphe, it stands just over fourteen metres high. Look for the royal plum blossom on the keystone and the name, flanked by flags, in Hangeul on one side and Chinese characters on the other. The two stone pillars in front supported the earlier gate.
  ja:
    name: 独立門
    description: 朝鮮は長い間、この近くにあった迎恩門で中国の使節を迎えていました。その門が取り壊されたのち、徐載弼と独立協会が寄付を募り、自主独立の国であることを示すこの花崗岩の門を1896年に建て始めました。パリの凱旋門を手本とし、高さは14メートル余りです。アーチの要石には王室のスモモの花が、その上には国旗に挟まれて、片側にハングル、反対側に漢字で門の名が刻まれています。手前の二本の石柱は、迎恩門の礎石です。
  zh-Hans:
    name: 独立门
    description: 朝鲜王朝曾长期在附近的迎恩门迎接中国使节。那座门拆除后，徐载弼和独立协会募集捐款，于1896年动工兴建这座花岗岩拱门，宣示国家的自主独立。它仿照巴黎凯旋门而建，高十四米有余。拱顶石上刻着象征王室的李花，上方的门名两侧配有国旗，一面用韩文，一面用汉字。门前的两根石柱是迎恩门的柱础。
  es:
    name: Puerta de la Independencia Dongnimmun
    description: Durante siglos, Joseon recibió a los enviados chinos en una puerta cercana. Tras su derribo, Seo Jae-pil y el Club de la Independencia reunieron donativos para este arco de granito, iniciado en 1896 para proclamar la soberanía de Corea. Inspirado en el Arco del Triunfo, mide algo más de catorce metros. Busque la flor de ciruelo real en la clave y el nombre, entre banderas, en hangul por un lado y en caracteres chinos por el otro. Los dos pilares de piedra de delante sostenían la puerta anterior.
  pt:
    name: Portão da Independência Dongnimmun
    description: Por séculos, Joseon recebeu os emissários chineses num portão aqui perto. Após sua demolição, Seo Jae-pil e o Clube da Independência reuniram doações para este arco de granito, iniciado em 1896 para afirmar a soberania da Coreia. Inspirado no Arco do Triunfo, tem pouco mais de catorze metros. Procure a flor de ameixeira real na pedra central e o nome, entre bandeiras, em hangul de um lado e em caracteres chineses do outro. Os dois pilares de pedra à frente sustentavam o portão anterior.
  vi:
    name: Cổng Độc lập Dongnimmun
    description: Suốt nhiều thế kỷ, Joseon đón sứ thần Trung Hoa tại một cánh cổng gần đây. Sau khi cổng ấy bị dỡ, Seo Jae-pil và Hiệp hội Độc lập quyên tiền xây cổng vòm granit này, khởi công năm 1896 để khẳng định chủ quyền đất nước. Mô phỏng Khải Hoàn Môn ở Paris, cổng cao hơn mười bốn mét. Hãy tìm hoa mận của hoàng gia trên đá đỉnh vòm và tên cổng nằm giữa hai lá cờ, một mặt bằng Hangeul, mặt kia bằng chữ Hán. Hai trụ đá phía trước là chân của cổng cũ.
  th:
    name: ประตูเอกราชทงนิมมุน
    description: โชซอนเคยต้อนรับทูตจีนที่ประตูแห่งหนึ่งใกล้ที่นี่มาหลายศตวรรษ หลังประตูนั้นถูกรื้อ ซอแจพิลและสมาคมเอกราชรวบรวมเงินบริจาคและเริ่มสร้างซุ้มหินแกรนิตนี้ใน ค.ศ. 1896 เพื่อประกาศอธิปไตยของเกาหลี ซุ้มได้แบบจากประตูชัยปารีสและสูงกว่าสิบสี่เมตรเล็กน้อย ลองมองหาดอกพลัมของราชวงศ์บนหินยอดโค้ง และชื่อประตูที่ขนาบด้วยธงชาติ ด้านหนึ่งเป็นฮันกึล อีกด้านเป็นอักษรจีน เสาหินสองต้นด้านหน้าคือฐานของประตูเดิม
  id:
    name: Gerbang Kemerdekaan Dongnimmun
    description: Selama berabad-abad, Joseon menyambut utusan Tiongkok di sebuah gerbang dekat sini. Setelah gerbang itu dirobohkan, Seo Jae-pil dan Perhimpunan Kemerdekaan menggalang sumbangan untuk gapura granit ini, yang mulai dibangun pada 1896 sebagai pernyataan kedaulatan Korea. Bentuknya meniru Arc de Triomphe dan tingginya empat belas meter lebih. Carilah bunga prem kerajaan pada batu puncak lengkung serta namanya yang diapit bendera, dalam Hangeul di satu sisi dan aksara Tionghoa di sisi lain. Dua tiang batu di depannya dahulu menopang gerbang lama.
