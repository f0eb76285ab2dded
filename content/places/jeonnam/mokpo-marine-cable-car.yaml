id: tour-2606207
region: jeonnam
lat: 34.799416
lng: 126.370053
address: 전남 목포시 해양대학로 240
importance: 3
category: culture
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 목포 해상케이블카
    description: 산을 넘은 다음 바다를 건너는 3.23킬로미터의 케이블카입니다. 북항을 떠난 객차는 유달산의 바위 봉우리를 스치듯 지나 방향을 틀고, 높이 155미터의 주탑을 거쳐 고하도로 향합니다. 한쪽으로는 옛 도심의 지붕들이, 다른 쪽으로는 목포대교와 다도해가 펼쳐집니다. 종점인 고하도는 1597년 명량 해전 뒤 이순신이 겨울을 나며 함대를 재건한 섬으로, 해안을 따라 산책로가 놓여 있습니다. 늦은 오후에 건너가면 돌아오는 길에 노을과 항구의 불빛을 볼 수 있습니다.
  en:
    name: Mokpo Marine Cable Car
    description: This 3.23-kilometre ride crosses first a mountain, then the sea. Leaving the North Harbour, cabins skim the crags of Mount Yudalsan, turn, and pass a 155-metre tower on their way to Gohado Island. Old Mokpo's roofs spread out on one side, Mokpo Bridge and scattered islands on the other. Gohado, now edged by a coastal boardwalk, is where Admiral Yi Sun-sin wintered and rebuilt his fleet after the Battle of Myeongnyang in 1597. Cross in late afternoon to return with the sunset and harbour lights.
  ja:
    name: 木浦海上ケーブルカー
    description: 山を越え、続いて海を渡る全長3.23キロメートルのロープウェイです。北港を出たゴンドラは儒達山の岩峰をかすめて向きを変え、高さ155メートルの支柱を過ぎて高下島へ向かいます。片側には旧市街の屋根が、反対側には木浦大橋と島々が広がります。高下島は1597年の鳴梁海戦のあと、李舜臣が冬を越して艦隊を立て直した島で、今は海沿いに遊歩道があります。午後遅くに渡れば、帰りに夕焼けと港の明かりを楽しめます。
  zh-Hans:
    name: 木浦海上缆车
    description: 这条全长3.23公里的缆车先翻山，再过海。车厢从北港出发，掠过儒达山的岩峰后转向，经过高155米的塔架驶往高下岛。一侧是老城区连片的屋顶，另一侧是木浦大桥和星罗棋布的岛屿。1597年鸣梁海战之后，李舜臣曾在高下岛过冬并重建舰队，如今岛上沿海铺设了木栈道。傍晚前过去，回程时正好能看到晚霞和港口的灯火。
  es:
    name: Teleférico Marítimo de Mokpo
    description: Este trayecto de 3,23 kilómetros cruza primero una montaña y luego el mar. Desde el Puerto Norte, las cabinas rozan los riscos del monte Yudalsan, giran y pasan una torre de 155 metros rumbo a la isla de Gohado. A un lado se extienden los tejados del casco antiguo; al otro, el puente de Mokpo y las islas. En Gohado, hoy bordeada por una pasarela, el almirante Yi Sun-sin invernó y rehízo su flota tras la batalla de Myeongnyang, en 1597. Cruce al caer la tarde para volver con el ocaso y las luces del puerto.
  pt:
    name: Teleférico Marítimo de Mokpo
    description: Este trajeto de 3,23 quilômetros cruza primeiro uma montanha e depois o mar. Saindo do Porto Norte, as cabines passam rente aos rochedos do monte Yudalsan, fazem uma curva e vencem uma torre de 155 metros rumo à ilha de Gohado. De um lado se estendem os telhados do centro antigo; do outro, a ponte de Mokpo e as ilhas. Em Gohado, hoje margeada por uma passarela, o almirante Yi Sun-sin passou o inverno e refez sua frota após a batalha de Myeongnyang, em 1597. Vá no fim da tarde para voltar com o poente e as luzes do porto.
  vi:
    name: Cáp treo vượt biển Mokpo
    description: Tuyến cáp dài 3,23 kilômét này vượt núi trước rồi mới vượt biển. Rời Cảng Bắc, cabin lướt sát các mỏm đá núi Yudalsan, đổi hướng và qua trụ tháp cao 155 mét để tới đảo Gohado. Một bên là mái nhà khu phố cũ, bên kia là cầu Mokpo và những hòn đảo rải rác. Gohado, nay có đường ván ven biển, là nơi đô đốc Yi Sun-sin trú đông và gây dựng lại hạm đội sau trận Myeongnyang năm 1597. Hãy đi vào cuối chiều để lúc về được ngắm hoàng hôn và ánh đèn bến cảng.
  th:
    name: กระเช้าข้ามทะเลมกโพ
    description: กระเช้ายาว 3.23 กิโลเมตรสายนี้ข้ามภูเขาก่อนแล้วจึงข้ามทะเล เมื่อออกจากท่าเรือเหนือ ตู้กระเช้าจะเฉียดยอดหินของเขายูดัลซาน เลี้ยว แล้วผ่านเสาสูง 155 เมตรไปยังเกาะโคฮาโด ด้านหนึ่งคือหลังคาย่านเมืองเก่า อีกด้านคือสะพานมกโพและหมู่เกาะ โคฮาโดซึ่งปัจจุบันมีทางเดินไม้เลียบฝั่ง คือที่ที่แม่ทัพอีซุนชินพักช่วงฤดูหนาวและฟื้นฟูกองเรือหลังยุทธนาวีมยองนยังใน ค.ศ. 1597 หากข้ามไปช่วงบ่ายแก่ ขากลับจะได้ชมอาทิตย์ตกและแสงไฟท่าเรือ
  id:
    name: Kereta Gantung Laut Mokpo
    description: Lintasan sepanjang 3,23 kilometer ini melewati gunung dahulu, baru kemudian laut. Dari Pelabuhan Utara, kabin menyusuri puncak berbatu Gunung Yudalsan, berbelok, dan melintasi menara setinggi 155 meter menuju Pulau Gohado. Atap kota lama terhampar di satu sisi, Jembatan Mokpo dan gugusan pulau di sisi lain. Di Gohado, yang kini memiliki titian pantai, Laksamana Yi Sun-sin melewatkan musim dingin dan membangun kembali armadanya seusai Pertempuran Myeongnyang pada 1597. Menyeberanglah menjelang petang agar pulang ditemani senja dan lampu pelabuhan.
