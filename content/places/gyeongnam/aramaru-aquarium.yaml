id: tour-2725759
region: gyeongnam
lat: 34.933811
lng: 128.053267
address: 경상남도 사천시 사천대로 18
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 아라마루 아쿠아리움
    description: 사천 앞바다의 작은 섬 초양도에 있어 케이블카를 타고 찾아갈 수 있는 수족관입니다. 어두운 실내가 이어지는 여느 수족관과 달리, 동물들이 햇빛을 받도록 설계한 점이 특징입니다. 모두 4,000톤이 넘는 수조와 사육장에 400여 종이 살며, 물고기뿐 아니라 수달과 비버, 파충류도 있습니다. 물속에서 뜻밖에 가볍게 움직이는 하마와, 구두 같은 부리를 하고 꼼짝 않는 새 슈빌을 찾아보십시오. 밖으로 나오면 대관람차가 바다를 내려다봅니다.
  en:
    name: Aramaru Aquarium
    description: You can arrive at this aquarium by cable car, since it stands on Choyangdo, a small island off Sacheon. Where most aquariums are a succession of dark rooms, this one was designed to let daylight reach the animals. Its tanks hold over four thousand tonnes of water, and the roughly four hundred species include otters, beavers and reptiles as well as fish. Look for the hippopotamus, surprisingly light on its feet underwater, and the shoebill, a bird that barely moves. Outside, a Ferris wheel overlooks the strait.
  ja:
    name: アラマル・アクアリウム
    description: 泗川沖の小島、草養島にあり、ケーブルカーで訪ねることもできる水族館です。暗い部屋が続く普通の水族館とは違い、動物に日の光が届くよう設計されています。水槽の水量は合わせて4000トンを超え、魚のほかカワウソやビーバー、爬虫類など約400種が暮らしています。水中で意外なほど軽やかに動くカバと、ほとんど動かない鳥、ハシビロコウを探してみてください。外に出ると、観覧車が海峡を見下ろしています。
  zh-Hans:
    name: 阿拉马鲁水族馆
    description: 这座水族馆位于泗川近海的小岛草养岛上，可以乘缆车前往。一般的水族馆多是一间接一间的暗室，这里却特意让动物能晒到自然光。水族箱总容量超过四千吨，约四百种动物中除了鱼类，还有水獭、河狸和爬行动物。请找一找在水下步履意外轻盈的河马，以及几乎一动不动的鲸头鹳。走出场馆，还有一座俯瞰海峡的摩天轮。
  es:
    name: Acuario Aramaru
    description: A este acuario se puede llegar en teleférico, pues está en Choyangdo, una islita frente a Sacheon. Si la mayoría son una sucesión de salas oscuras, este se diseñó para que los animales reciban luz natural. Sus tanques suman más de cuatro mil toneladas de agua, y entre sus cerca de cuatrocientas especies hay nutrias, castores y reptiles, además de peces. Busque al hipopótamo, de una ligereza sorprendente bajo el agua, y al picozapato, un ave que apenas se mueve. Fuera, una noria domina el estrecho.
  pt:
    name: Aquário Aramaru
    description: Dá para chegar a este aquário de teleférico, pois ele fica em Choyangdo, uma ilhota diante de Sacheon. Enquanto a maioria é uma sequência de salas escuras, este foi projetado para os animais receberem luz natural. Os tanques somam mais de quatro mil toneladas de água, e entre as cerca de quatrocentas espécies há lontras, castores e répteis, além de peixes. Procure o hipopótamo, de leveza surpreendente debaixo da água, e o bico-de-sapato, ave que mal se mexe. Lá fora, uma roda-gigante domina o estreito.
  vi:
    name: Thủy cung Aramaru
    description: Bạn có thể đến thủy cung này bằng cáp treo, vì nó nằm trên Choyangdo, hòn đảo nhỏ ngoài khơi Sacheon. Khác với những thủy cung toàn phòng tối, nơi đây được thiết kế để động vật đón ánh sáng tự nhiên. Các bể chứa tổng cộng hơn bốn nghìn tấn nước, và trong khoảng bốn trăm loài có cả rái cá, hải ly, bò sát bên cạnh cá. Hãy tìm chú hà mã di chuyển nhẹ nhàng bất ngờ dưới nước và con cò mỏ giày gần như bất động. Bên ngoài, vòng đu quay nhìn xuống eo biển.
  th:
    name: พิพิธภัณฑ์สัตว์น้ำอารามารู
    description: พิพิธภัณฑ์สัตว์น้ำแห่งนี้นั่งกระเช้ามาได้ เพราะตั้งอยู่บนโชยังโด เกาะเล็กนอกฝั่งซาชอน ขณะที่แห่งอื่นมักเป็นห้องมืดต่อกัน ที่นี่ออกแบบให้สัตว์ได้รับแสงธรรมชาติ ตู้จัดแสดงจุน้ำรวมกว่าสี่พันตัน สัตว์ราวสี่ร้อยชนิดมีทั้งปลา นาก บีเวอร์ และสัตว์เลื้อยคลาน ลองมองหาฮิปโปที่เคลื่อนไหวใต้น้ำได้เบาอย่างไม่น่าเชื่อ และนกกระสาปากพลั่วที่แทบไม่ขยับตัว ด้านนอกมีชิงช้าสวรรค์มองเห็นช่องแคบ
  id:
    name: Akuarium Aramaru
    description: Akuarium ini bisa dicapai dengan kereta gantung karena terletak di Choyangdo, pulau kecil di lepas pantai Sacheon. Jika kebanyakan akuarium berupa deretan ruang gelap, tempat ini dirancang agar satwa mendapat cahaya alami. Tangkinya menampung lebih dari empat ribu ton air, dan sekitar empat ratus spesiesnya mencakup berang-berang, biwara, dan reptil selain ikan. Carilah kuda nil yang ternyata lincah di dalam air, serta bangau paruh sepatu yang nyaris tak bergerak. Di luar, bianglala menghadap ke selat.
