- id: 1405-changdeokgung-named
  year: 1405
  calendar: gregorian
  lunarDate: { year: 1405, month: 10, day: 25 }
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wca_10510025_002
  texts:
    ko:
      title: 새 궁궐을 창덕궁이라 부르다
      summary: 갓 완공된 태종의 별궁이 덕을 빛낸다는 뜻의 창덕궁이라는 이름을 얻었습니다. 산자락을 따라 앉은 이 궁에서 조선의 왕들은 어느 궁궐보다 오랜 세월을 보냈습니다.
    en:
      title: Changdeokgung receives its name
      summary: King Taejong's newly finished second palace was named Changdeokgung, the Palace of Flourishing Virtue. Fitted to the folds of a wooded hillside, it became the home where Joseon's kings lived longer than in any other.
    ja:
      title: 新しい宮殿を昌徳宮と命名
      summary: 完成したばかりの太宗の離宮が、徳を盛んにするという意味の昌徳宮と名付けられました。山裾の地形に沿うこの宮殿で、歴代の王は最も長い歳月を過ごしました。
    zh-Hans:
      title: 新宫定名昌德宫
      summary: 太宗刚落成的离宫被命名为昌德宫，意为德行昌盛。它顺着林木葱茏的山势而建，是朝鲜历代国王居住最久的宫殿。
    es:
      title: Changdeokgung recibe su nombre
      summary: El recién terminado segundo palacio del rey Taejong fue llamado Changdeokgung, Palacio de la Virtud Floreciente. Adaptado a los pliegues de una ladera boscosa, fue donde más tiempo vivieron los reyes de Joseon.
    pt:
      title: Changdeokgung recebe seu nome
      summary: O recém-concluído segundo palácio do rei Taejong foi chamado Changdeokgung, Palácio da Virtude Florescente. Moldado às dobras de uma encosta arborizada, foi onde os reis de Joseon viveram por mais tempo.
    vi:
      title: Đặt tên cung Changdeokgung
      summary: Cung điện thứ hai vừa xây xong của vua Taejong mang tên Changdeokgung, nghĩa là đức hưng thịnh. Nương theo triền núi rợp bóng cây, đây là nơi các vua Joseon ở lâu nhất.
    th:
      title: ตั้งชื่อพระราชวังชังด็อกกุง
      summary: วังแห่งที่สองที่เพิ่งสร้างเสร็จของพระเจ้าแทจงได้ชื่อว่าชังด็อกกุง แปลว่าวังแห่งคุณธรรมรุ่งเรือง วังที่วางตัวตามเชิงเขานี้เป็นที่ประทับยาวนานที่สุดของกษัตริย์โชซอน
    id:
      title: Changdeokgung mendapat namanya
      summary: Istana kedua Raja Taejong yang baru rampung dinamai Changdeokgung, Istana Kebajikan yang Berkembang. Mengikuti lekuk bukit berhutan, inilah istana yang paling lama dihuni raja Joseon.
