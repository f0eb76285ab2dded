id: tour-126373
region: jeonnam
lat: 34.477144
lng: 126.616626
address: 전남 해남군 삼산면 대흥사길 400
importance: 3
category: history
placeType: temple
designation: historic-site
worldHeritageId: 1562
texts:
  ko:
    name: 대흥사
    description: 한반도 남쪽 끝 두륜산의 긴 숲길을 지나면 계곡 양쪽에 전각을 펼친 세계유산 산사가 나옵니다. 임진왜란 때 승병을 이끈 서산대사가 가사와 발우를 이곳에 두라는 유언을 남긴 뒤 큰 절로 성장했습니다. 경내에는 그를 기리는 유교식 사당 표충사가 있습니다. 19세기에는 초의선사가 산 위의 암자에서 한국의 차 문화를 되살렸습니다. 천불전의 꽃무늬 문살과 옥돌 불상들을 본 뒤, 누운 부처를 닮았다는 능선을 올려다보시기 바랍니다.
  en:
    name: Daeheungsa Temple
    description: Near the mainland's southern tip, a long forest road leads into Mount Duryunsan and this World Heritage monastery, spread along both sides of a stream. It flourished after Seosan, who led monk soldiers against the Japanese invasion of 1592, asked that his robe and bowl be kept here. Unusually, a Confucian-style shrine honours him within the grounds. In the nineteenth century, the monk Choui revived Korean tea culture at a hermitage above. See the Thousand Buddha Hall's floral doors and jade-stone figures, then find the reclining Buddha in the skyline.
  ja:
    name: 大興寺
    description: 朝鮮半島の南端近く、頭輪山の長い森の道を抜けると、渓流の両側にお堂が広がる世界遺産の山寺に着きます。1592年の日本の侵攻に際して僧兵を率いた西山大師が、袈裟と鉢をここに置くよう言い残してから大寺院に発展しました。境内には珍しく、大師をまつる儒教式の祠があります。19世紀には草衣禅師が山上の庵で韓国の茶文化を復興しました。千仏殿の花模様の格子戸と玉石の仏像を見たら、横たわる仏に似た稜線を見上げてみてください。
  zh-Hans:
    name: 大兴寺
    description: 在朝鲜半岛南端附近，穿过头轮山长长的林荫路，便到了这座殿阁分布于溪流两岸的世界遗产山寺。1592年日本入侵时率领僧兵抗敌的西山大师，临终嘱咐把衣钵存放于此，寺院从此兴盛。寺内有一座纪念他的儒家式祠堂，十分少见。19世纪，草衣禅师在山上的庵中复兴了韩国茶文化。看过千佛殿的雕花门扇和玉石佛像后，请抬头望望那道形似卧佛的山脊。
  es:
    name: Templo Daeheungsa
    description: Cerca del extremo sur de la península, un largo camino forestal entra en el monte Duryunsan hasta este monasterio, Patrimonio Mundial, repartido a ambos lados de un arroyo. Prosperó después de que Seosan, jefe de los monjes soldados ante la invasión japonesa de 1592, pidiera guardar aquí su hábito y su cuenco. Cosa rara, lo honra un santuario de estilo confuciano. En el siglo diecinueve, el monje Choui revivió la cultura coreana del té en una ermita cercana. Vea las puertas floridas y las figuras de jade del Salón de los Mil Budas, y busque el Buda yacente en las cumbres.
  pt:
    name: Templo Daeheungsa
    description: Perto do extremo sul da península, uma longa estrada na floresta entra no monte Duryunsan até este mosteiro, Patrimônio Mundial, espalhado pelas duas margens de um riacho. Ele prosperou depois que Seosan, líder dos monges soldados contra a invasão japonesa de 1592, pediu que seu manto e sua tigela ficassem aqui. Coisa rara, um santuário de estilo confuciano o homenageia. No século dezenove, o monge Choui reavivou a cultura coreana do chá em um eremitério acima. Veja as portas floridas e as figuras de jade do Salão dos Mil Budas e procure o Buda deitado no perfil da serra.
  vi:
    name: Chùa Daeheungsa
    description: Gần cực nam bán đảo, con đường rừng dài dẫn vào núi Duryunsan, tới ngôi sơn tự Di sản Thế giới trải hai bên dòng suối. Chùa hưng thịnh sau khi đại sư Seosan, người lãnh đạo tăng binh chống quân Nhật xâm lược năm 1592, dặn lưu giữ y bát của mình tại đây. Điều hiếm thấy là trong chùa có đền kiểu Nho giáo thờ ông. Thế kỷ mười chín, thiền sư Choui phục hưng văn hóa trà Hàn Quốc ở một am trên núi. Hãy xem cửa chạm hoa và tượng ngọc thạch ở điện Thiên Phật, rồi tìm dáng Phật nằm trên sống núi.
  th:
    name: วัดแทฮึงซา
    description: ใกล้ปลายใต้สุดของคาบสมุทร ถนนสายยาวกลางป่าเขาทูรยุนซานนำไปสู่วัดมรดกโลกที่แผ่อยู่สองฝั่งลำธาร วัดรุ่งเรืองขึ้นหลังพระซอซาน ผู้นำกองทัพสงฆ์ต้านการรุกรานของญี่ปุ่นใน ค.ศ. 1592 สั่งเสียให้เก็บจีวรและบาตรไว้ที่นี่ ในวัดมีศาลแบบขงจื๊ออุทิศแด่ท่านซึ่งหาดูได้ยาก ในศตวรรษที่สิบเก้า พระโชอึยได้ฟื้นฟูวัฒนธรรมชาเกาหลีที่อาศรมบนเขา ชมบานประตูลายดอกไม้และพระหินหยกในวิหารพระพันองค์ แล้วเงยหน้ามองหาสันเขารูปพระนอน
  id:
    name: Kuil Daeheungsa
    description: Dekat ujung selatan semenanjung, jalan hutan yang panjang memasuki Gunung Duryunsan menuju biara Warisan Dunia di kedua sisi sungai ini. Kuil berkembang setelah Seosan, pemimpin laskar biksu melawan invasi Jepang 1592, berpesan agar jubah dan mangkuknya disimpan di sini. Uniknya, ia dihormati dengan tempat pemujaan bergaya Konfusianisme. Pada abad kesembilan belas, biksu Choui menghidupkan kembali budaya teh Korea di pertapaan di atas. Lihat pintu berukir bunga dan arca giok di Aula Seribu Buddha, lalu carilah sosok Buddha berbaring pada punggung gunung.
