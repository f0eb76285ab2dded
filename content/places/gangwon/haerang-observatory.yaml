id: tour-2776829
region: gangwon
lat: 37.5542
lng: 129.1203
address: 강원특별자치도 동해시 묵호진동
importance: 2
category: nature
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 해랑전망대
    description: 이곳에서는 파도를 바로 위에서 내려다봅니다. 유리와 철망 바닥 아래로 물결이 갯바위에 부딪혀 하얗게 부서집니다. 해와 바다와 내가 어울린다는 이름 해랑에 걸맞은 풍경입니다. 85미터를 걸어 끝에 닿으면 소원을 하나 빌어 보시기 바랍니다. 지금 서 있는 다리가 옛이야기에서 두드리는 대로 소원을 들어주는 도깨비방망이이기 때문입니다. 그 모양은 다리 위에서는 알아보기 어려우니, 도째비골을 따라 묵호등대 쪽으로 올라가 돌아보십시오.
  en:
    name: Haerang Observatory
    description: Here you watch the waves from directly above, as they break white on the rocks beneath a floor of glass and mesh. The scene suits the name Haerang, which suggests keeping company with the sun and the sea. Walk the 85 metres to the end and make a wish, for you are standing on a goblin's club, which in Korean tales grants one with every blow. The shape is hard to see from the deck, so climb Dojjaebigol towards Mukho Lighthouse and look back.
  ja:
    name: ヘラン展望台
    description: ここでは波を真上から見下ろせます。ガラスと金網の床の下で、波が磯に当たって白く砕けます。太陽と海とともに過ごすという意味の名、ヘランにふさわしい眺めです。85メートル歩いて先端に着いたら、願いごとを一つしてみてください。足元の橋は、韓国の昔話で振るたびに願いをかなえる、妖怪トッケビのこん棒だからです。その形は橋の上では分かりにくいので、トッチェビゴルを墨湖灯台の方へ上って振り返ってください。
  zh-Hans:
    name: 海朗观景台
    description: 在这里可以从正上方俯看海浪，玻璃和铁网桥面之下，浪头撞上礁石，碎成白沫。这景致正合观景台的名字，寓意与太阳和大海为伴。走完85米到达尽头，不妨许个愿，因为脚下的桥就是韩国民间故事中鬼怪的魔棒，每敲一下便能实现一个愿望。站在桥上很难看出它的形状，请沿鬼怪谷朝墨湖灯塔往上走，再回头望一望。
  es:
    name: Mirador Haerang
    description: Aquí las olas se ven justo desde arriba, cuando rompen contra las rocas bajo un suelo de cristal y rejilla. La escena hace honor al nombre Haerang, que evoca la compañía del sol y el mar. Recorra los 85 metros hasta el extremo y pida un deseo, pues está sobre un garrote de duende, que en los cuentos coreanos concede uno con cada golpe. La forma apenas se aprecia desde la pasarela, así que suba por Dojjaebigol hacia el faro de Mukho y mire atrás.
  pt:
    name: Mirante Haerang
    description: Aqui você vê as ondas bem de cima, quebrando nas pedras sob um piso de vidro e grade. A cena faz jus ao nome Haerang, que evoca a companhia do sol e do mar. Percorra os 85 metros até a ponta e faça um pedido, pois você está sobre uma clava de duende, que nos contos coreanos realiza um desejo a cada batida. Da passarela é difícil perceber a forma, então suba por Dojjaebigol rumo ao farol de Mukho e olhe para trás.
  vi:
    name: Đài ngắm biển Haerang
    description: Ở đây bạn ngắm sóng từ ngay phía trên, khi chúng vỡ trắng xóa trên ghềnh đá dưới sàn kính và lưới. Khung cảnh ấy hợp với cái tên Haerang, gợi ý làm bạn cùng mặt trời và biển. Hãy đi hết 85 mét rồi ước một điều, vì bạn đang đứng trên chiếc chùy của yêu tinh, thứ mà trong truyện cổ Hàn Quốc cứ gõ là điều ước thành thật. Đứng trên cầu khó nhận ra hình dáng ấy, nên hãy theo Dojjaebigol lên phía hải đăng Mukho rồi ngoái nhìn.
  th:
    name: จุดชมวิวแฮรัง
    description: ที่นี่มองเห็นคลื่นจากด้านบนโดยตรง ขณะซัดโขดหินแตกเป็นฟองขาวใต้พื้นกระจกและตะแกรง สมกับชื่อแฮรังซึ่งสื่อถึงการได้อยู่กับดวงอาทิตย์และทะเล เมื่อเดินครบ 85 เมตรถึงปลายสะพาน ลองอธิษฐานสักข้อ เพราะคุณกำลังยืนอยู่บนกระบองของภูต ซึ่งในนิทานเกาหลีเคาะครั้งใดก็สมปรารถนา รูปทรงนี้ดูออกยากจากบนสะพาน จึงควรเดินขึ้นหุบโทแจบีกลไปทางประภาคารมุกโฮแล้วหันกลับมามอง
  id:
    name: Anjungan Haerang
    description: Di sini Anda melihat ombak tepat dari atas, saat pecah memutih di karang di bawah lantai kaca dan kisi. Pemandangan itu sesuai dengan nama Haerang, yang bermakna berteman dengan matahari dan laut. Berjalanlah 85 meter hingga ke ujung dan ucapkan harapan, sebab Anda berdiri di atas gada dokkaebi, yang dalam dongeng Korea mengabulkan keinginan setiap kali dipukulkan. Bentuknya sulit dikenali dari jembatan, jadi naiklah melalui Dojjaebigol ke arah Mercusuar Mukho, lalu menolehlah.
