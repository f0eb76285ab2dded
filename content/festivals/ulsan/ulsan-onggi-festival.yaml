id: tour-506774
region: ulsan
lat: 35.435061
lng: 129.279514
address: 울산광역시 울주군 온양읍 외고산3길 36
importance: 2
startDate: '2026-05-01'
endDate: '2026-05-03'
texts:
  ko:
    name: 울산옹기축제
    description: 김치와 간장은 숨 쉬는 그릇이라 불리는 갈색 항아리, 옹기 속에서 익어 왔습니다. 울주의 외고산 옹기마을은 지금도 전통 방식으로 옹기를 굽는 곳입니다. 축제에서는 장인이 흙을 두드려 커다란 독을 세우는 모습을 가까이에서 볼 수 있습니다. 작은 그릇을 직접 빚고 항아리가 늘어선 골목도 걸어 보시기 바랍니다.
  en:
    name: Ulsan Onggi Festival
    description: Kimchi and soy sauce have long matured in onggi, the brown earthenware jars that Koreans say can breathe. Oegosan Onggi Village in Ulju still fires them the traditional way. During the festival you can stand close as master potters paddle clay into huge crocks. Shape a small pot of your own, then wander lanes lined with jars.
  ja:
    name: 蔚山甕器祭り
    description: キムチやしょうゆは、息をする器と呼ばれる茶色いかめ、甕器の中で熟成されてきました。蔚州の外高山甕器村では、今も昔ながらの方法で焼いています。祭りでは、名工が土をたたいて大がめを形作る様子を間近に見られます。小さな器を自分で作り、かめの並ぶ路地も歩いてみてください。
  zh-Hans:
    name: 蔚山瓮器节
    description: 泡菜和酱油历来在瓮器里发酵，这种褐色陶缸被称为会呼吸的容器。蔚州的外高山瓮器村至今沿用传统方法烧制。节日期间，可以近看匠人拍打陶泥，做出一口大缸。不妨亲手捏个小罐，再逛逛摆满陶缸的小巷。
  es:
    name: Festival del Onggi de Ulsan
    description: El kimchi y la salsa de soja maduran desde antiguo en onggi, tinajas pardas que, según los coreanos, respiran. La aldea de Oegosan, en Ulju, aún las cuece a la manera tradicional. En la fiesta se ve de cerca cómo los maestros paletean el barro hasta formar enormes vasijas. Modele una pieza pequeña y recorra las callejas bordeadas de tinajas.
  pt:
    name: Festival do Onggi de Ulsan
    description: O kimchi e o molho de soja maturam há séculos em onggi, potes marrons de barro que, segundo os coreanos, respiram. A vila de Oegosan, em Ulju, ainda os queima do modo tradicional. Na festa, você vê de perto os mestres baterem a argila até formar talhas enormes. Molde uma peça pequena e percorra as ruelas ladeadas de potes.
  vi:
    name: Lễ hội gốm Onggi Ulsan
    description: Kim chi và nước tương từ lâu được ủ trong onggi, loại chum sành nâu mà người Hàn bảo là biết thở. Làng Oegosan ở Ulju vẫn nung chum theo lối xưa. Trong dịp hội, bạn được xem tận mắt nghệ nhân vỗ đất thành những chiếc chum lớn. Hãy tự nặn một chiếc hũ nhỏ rồi dạo các ngõ xếp đầy chum vại.
  th:
    name: เทศกาลไหองกีอุลซาน
    description: กิมจิและซีอิ๊วหมักบ่มกันมานานในองกี ไหดินเผาสีน้ำตาลที่ชาวเกาหลีว่าหายใจได้ หมู่บ้านเวโกซันในอุลจูยังเผาไหด้วยวิธีดั้งเดิม ในงานจะได้ดูใกล้ ๆ ว่าช่างฝีมือตีดินจนเป็นโอ่งใบใหญ่อย่างไร ลองปั้นภาชนะใบเล็กของตัวเองแล้วเดินชมตรอกที่มีไหเรียงราย
  id:
    name: Festival Onggi Ulsan
    description: Kimchi dan kecap asin sejak lama diperam dalam onggi, tempayan cokelat yang menurut orang Korea bisa bernapas. Desa Oegosan di Ulju masih membakarnya dengan cara tradisional. Selama festival, Anda dapat melihat dari dekat para empu menepuk tanah liat menjadi gentong besar. Bentuklah wadah kecil sendiri, lalu susuri lorong yang dipagari tempayan.
