id: tour-126622
region: jeonbuk
lat: 35.813508
lng: 127.147579
address: 전북특별자치도 전주시 완산구 풍남문3길 1
importance: 2
category: history
placeType: fortress
designation: treasure
era: joseon
texts:
  ko:
    name: 풍남문
    description: 전라도의 중심이던 전주는 네 개의 문을 갖춘 성곽 도시였습니다. 20세기 초 성벽이 헐리면서 이 남문만 남았습니다. 화재 뒤인 1768년에 다시 지으며 붙인 이름은 전주를 한나라 시조의 고향 풍패에 빗댄 것으로, 조선 왕실의 뿌리라는 자부심이 담겨 있습니다. 문 앞을 둥글게 감싼 옹성을 따라 돌며, 아래층보다 갑자기 좁아지는 위층과 기둥 위의 용머리 조각을 살펴보시기 바랍니다. 성문 밖 장터에서 자란 남부시장이 바로 곁에 있습니다.
  en:
    name: Pungnammun Gate
    description: As capital of Jeolla Province, Jeonju was a walled city with four gates. Only this southern one survived demolition in the early twentieth century. Its name, given when it was rebuilt in 1768 after a fire, likens Jeonju, cradle of the Joseon royal family, to the hometown of China's first Han emperor. Walk around the curved outer wall and notice the abruptly narrower upper storey and dragon heads above the pillars. Nambu Market, which grew from the stalls outside the gate, is right next door.
  ja:
    name: 豊南門
    description: 全羅道の中心だった全州は、四つの門を持つ城郭都市でした。20世紀初めに城壁が取り壊され、この南門だけが残りました。火災のあと1768年に再建された際の名は、朝鮮王家の発祥地である全州を、漢の高祖の故郷、豊沛になぞらえたものです。門の前を丸く囲む城壁に沿って歩き、下の階より急に狭くなる上の階と、柱の上の龍の頭の彫刻をご覧ください。すぐ隣には、門外の市から育った南部市場があります。
  zh-Hans:
    name: 丰南门
    description: 全州曾是全罗道的首府，四面城墙，开有四门。20世纪初城墙被拆，只有这座南门保留下来。它在火灾后于1768年重建时得名，把朝鲜王室的发祥地全州比作汉高祖的故乡丰沛。请沿着门前弧形的瓮城走一圈，留意骤然收窄的上层门楼，以及柱顶的龙头雕刻。紧挨着城门的南部市场，就是从当年门外的集市发展而来的。
  es:
    name: Puerta Pungnammun
    description: Como capital de la provincia de Jeolla, Jeonju era una ciudad amurallada con cuatro puertas. Solo esta, la del sur, sobrevivió a los derribos de principios del siglo veinte. Su nombre, dado al reconstruirla en 1768 tras un incendio, compara Jeonju, cuna de la familia real de Joseon, con el pueblo natal del primer emperador Han de China. Rodee el muro curvo exterior y fíjese en el piso superior, bruscamente más estrecho, y en las cabezas de dragón sobre los pilares. Al lado está el mercado Nambu, nacido de los puestos extramuros.
  pt:
    name: Portão Pungnammun
    description: Como capital da província de Jeolla, Jeonju era uma cidade murada com quatro portões. Só este, o do sul, sobreviveu às demolições do início do século vinte. Seu nome, dado na reconstrução de 1768 após um incêndio, compara Jeonju, berço da família real de Joseon, à terra natal do primeiro imperador Han da China. Contorne o muro curvo externo e repare no andar superior, bem mais estreito, e nas cabeças de dragão sobre os pilares. Ao lado fica o mercado Nambu, nascido das bancas fora do portão.
  vi:
    name: Cổng Pungnammun
    description: Là thủ phủ tỉnh Jeolla, Jeonju xưa có tường thành với bốn cổng. Chỉ cổng phía nam này còn lại sau đợt phá dỡ đầu thế kỷ hai mươi. Cái tên được đặt khi xây lại năm 1768 sau hỏa hoạn, ví Jeonju, đất phát tích của hoàng tộc Joseon, với đất Phong Bái, quê Hán Cao Tổ. Hãy đi vòng theo bức tường cong bên ngoài, để ý tầng trên đột ngột thu hẹp và những đầu rồng trên cột. Ngay bên cạnh là chợ Nambu, lớn lên từ các hàng quán ngoài cổng thành.
  th:
    name: ประตูพุงนัมมุน
    description: ในฐานะเมืองเอกของมณฑลชอลลา ชอนจูเคยมีกำแพงล้อมและประตูสี่ทิศ มีเพียงประตูทิศใต้นี้ที่รอดจากการรื้อถอนช่วงต้นศตวรรษที่ยี่สิบ ชื่อซึ่งตั้งเมื่อสร้างใหม่หลังไฟไหม้ใน ค.ศ. 1768 เปรียบชอนจู ถิ่นกำเนิดราชวงศ์โชซอน กับบ้านเกิดของปฐมจักรพรรดิราชวงศ์ฮั่น ลองเดินอ้อมกำแพงโค้งด้านนอก สังเกตชั้นบนที่แคบลงอย่างชัดเจนและหัวมังกรเหนือเสา ติดกันคือตลาดนัมบูซึ่งเติบโตมาจากแผงค้านอกประตูเมือง
  id:
    name: Gerbang Pungnammun
    description: Sebagai ibu kota Provinsi Jeolla, Jeonju dahulu bertembok dengan empat gerbang. Hanya gerbang selatan ini yang selamat dari pembongkaran pada awal abad kedua puluh. Namanya, yang diberikan saat dibangun ulang pada 1768 setelah kebakaran, menyamakan Jeonju, asal keluarga raja Joseon, dengan kampung halaman kaisar pertama Dinasti Han. Kitari tembok luarnya yang melengkung, lalu perhatikan lantai atas yang mendadak menyempit dan kepala naga di atas tiang. Pasar Nambu, yang tumbuh dari lapak di luar gerbang, berada tepat di sebelahnya.
