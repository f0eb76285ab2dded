id: tour-250299
region: seoul
lat: 37.5651
lng: 126.9797
address: 서울 중구 소공동 97-3
importance: 2
category: history
placeType: shrine
designation: historic-site
era: korean-empire
texts:
  ko:
    name: 환구단
    description: 유교의 질서에서 하늘에 제사를 올리는 일은 황제만의 권리였습니다. 그래서 고종은 1897년 이곳에 제단을 쌓고 황제로 즉위해, 대한제국이 중국과 대등한 나라임을 알렸습니다. 그러나 둥근 제단은 1913년 일제가 호텔을 짓는다며 헐어 버렸습니다. 지금 빌딩 사이에 남은 삼층 팔각 건물은 신위를 모시던 황궁우입니다. 벽돌로 쌓은 세 개의 아치문 너머가 제단이 있던 쪽입니다. 곁에 놓인 돌북 세 개에서는 몸통을 휘감은 정교한 용 조각을 살펴보십시오.
  en:
    name: Hwangudan Altar
    description: In the Confucian order, only an emperor could sacrifice to Heaven. By building an altar here and taking that title in 1897, Gojong declared Korea the equal of China. The round altar itself was demolished by the Japanese authorities in 1913 to make way for a hotel. What survives among the towers is Hwanggungu, the three-storey octagonal shrine that held the spirit tablets. A triple-arched brick gate faces where the altar stood. Nearby, look closely at three stone drums, wrapped in finely carved dragons.
  ja:
    name: 圜丘壇
    description: 儒教の秩序では、天を祀ることができるのは皇帝だけでした。高宗は1897年、ここに祭壇を築いて皇帝に即位し、中国と対等な国であることを示しました。しかし円形の祭壇は、1913年にホテル建設のため日本の当局によって撤去されます。ビルの間に残る三層の八角堂は、位牌を納めた皇穹宇です。三つのアーチを持つ煉瓦の門の先に、かつて祭壇がありました。そばに並ぶ三つの石鼓では、胴を巡る精巧な龍の彫刻をご覧ください。
  zh-Hans:
    name: 圜丘坛
    description: 按照儒家礼制，只有皇帝才能祭天。1897年，高宗在这里筑坛称帝，宣示本国与中国地位对等。然而圆形的祭坛在1913年被日本当局拆除，原址盖起了酒店。如今留在高楼之间的三层八角建筑，是供奉神位的皇穹宇。三孔砖砌拱门所朝的方向，就是当年祭坛的位置。旁边还有三面石鼓，请细看鼓身上盘绕的精美龙纹。
  es:
    name: Altar Hwangudan
    description: En el orden confuciano, solo un emperador podía ofrecer sacrificios al Cielo. Al levantar aquí un altar y asumir ese título en 1897, Gojong proclamó que Corea era igual a China. Las autoridades japonesas derribaron el altar circular en 1913 para construir un hotel. Entre los rascacielos sobrevive Hwanggungu, el santuario octogonal de tres pisos que guardaba las tablillas sagradas. Una puerta de ladrillo con tres arcos mira hacia donde estuvo el altar. Al lado, observe de cerca tres tambores de piedra envueltos en dragones finamente tallados.
  pt:
    name: Altar Hwangudan
    description: Na ordem confuciana, só um imperador podia oferecer sacrifícios ao Céu. Ao erguer aqui um altar e assumir esse título em 1897, Gojong declarou a Coreia igual à China. As autoridades japonesas demoliram o altar circular em 1913 para dar lugar a um hotel. Entre os arranha-céus sobrevive o Hwanggungu, santuário octogonal de três andares que guardava as tabuletas sagradas. Um portão de tijolos com três arcos dá para onde ficava o altar. Ao lado, observe de perto três tambores de pedra envoltos em dragões finamente esculpidos.
  vi:
    name: Đàn tế trời Hwangudan
    description: Theo trật tự Nho giáo, chỉ hoàng đế mới được tế trời. Khi lập đàn tại đây và xưng đế năm 1897, Gojong tuyên bố nước mình ngang hàng với Trung Hoa. Đàn tròn bị chính quyền Nhật phá năm 1913 để lấy chỗ xây khách sạn. Còn lại giữa các cao ốc là Hwanggungu, ngôi điện bát giác ba tầng từng đặt bài vị. Cổng gạch ba vòm hướng về nơi đàn tế xưa tọa lạc. Gần đó, hãy ngắm kỹ ba chiếc trống đá có rồng chạm tinh xảo uốn quanh thân.
  th:
    name: แท่นบูชาฟ้าฮวันกูดัน
    description: ตามคติขงจื๊อ มีเพียงจักรพรรดิที่บวงสรวงฟ้าได้ การที่พระเจ้าโคจงสร้างแท่นบูชาที่นี่และขึ้นเป็นจักรพรรดิใน ค.ศ. 1897 จึงเป็นการประกาศว่าเกาหลีเท่าเทียมกับจีน แท่นทรงกลมถูกทางการญี่ปุ่นรื้อใน ค.ศ. 1913 เพื่อสร้างโรงแรม สิ่งที่เหลืออยู่ท่ามกลางตึกสูงคือฮวังกุงอู หอแปดเหลี่ยมสามชั้นที่เคยประดิษฐานป้ายบูชา ประตูอิฐสามช่องโค้งหันไปทางที่ตั้งเดิมของแท่น ใกล้กันมีกลองหินสามใบ ลองชมลายมังกรที่สลักอย่างประณีตรอบตัวกลอง
  id:
    name: Altar Hwangudan
    description: Dalam tatanan Konfusianisme, hanya kaisar yang boleh mempersembahkan kurban kepada Langit. Dengan membangun altar di sini dan menyandang gelar itu pada 1897, Gojong menyatakan Korea setara dengan Tiongkok. Altar bundarnya dibongkar penguasa Jepang pada 1913 demi sebuah hotel. Yang tersisa di antara gedung tinggi adalah Hwanggungu, bangunan segi delapan bertingkat tiga tempat papan pemujaan disimpan. Gerbang bata berlengkung tiga menghadap bekas lokasi altar. Di dekatnya, amati tiga genderang batu yang dililit ukiran naga yang halus.
