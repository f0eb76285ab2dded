- id: 2014-pope-francis-at-haemi
  year: 2014
  calendar: gregorian
  placeIds: [tour-125990]
  source:
    dataset: kowiki-article
    reference: 서산 해미읍성
  texts:
    ko:
      title: 프란치스코 교황, 해미를 찾다
      summary: 프란치스코 교황이 서산 해미읍성에서 아시아 각국의 청년들과 미사를 올렸습니다. 이 성은 조선 후기의 박해 때 수많은 천주교 신자가 갇히고 목숨을 잃은 곳입니다.
    en:
      title: Pope Francis visits Haemi
      summary: Pope Francis celebrated Mass with young people from across Asia inside the walls of Haemieupseong Fortress. Many Catholics had been imprisoned and put to death there during the persecutions of the late Joseon period.
    ja:
      title: 教皇フランシスコが海美を訪問
      summary: 教皇フランシスコが海美邑城で、アジア各国の若者とミサをささげました。この城は、朝鮮後期の迫害で多くの信者が投獄され、命を落とした場所です。
    zh-Hans:
      title: 教宗方济各访问海美
      summary: 教宗方济各在海美邑城与亚洲各国青年共同举行弥撒。朝鲜后期的教难中，许多天主教徒曾在此被囚禁和处死。
    es:
      title: El papa Francisco visita Haemi
      summary: El papa Francisco celebró misa con jóvenes de toda Asia en la fortaleza Haemieupseong. Allí fueron encarcelados y ejecutados muchos católicos durante las persecuciones de finales de Joseon.
    pt:
      title: O papa Francisco visita Haemi
      summary: O papa Francisco celebrou missa com jovens de toda a Ásia na fortaleza Haemieupseong. Muitos católicos foram presos e executados ali nas perseguições do fim de Joseon.
    vi:
      title: Giáo hoàng Phanxicô thăm Haemi
      summary: Giáo hoàng Phanxicô dâng lễ cùng giới trẻ châu Á trong thành Haemieupseong. Nhiều tín hữu Công giáo từng bị giam và hành quyết tại đây trong các cuộc bách hại cuối thời Joseon.
    th:
      title: พระสันตะปาปาฟรานซิสเยือนแฮมี
      summary: พระสันตะปาปาฟรานซิสประกอบพิธีมิสซากับเยาวชนทั่วเอเชียในป้อมแฮมีอึบซอง ชาวคาทอลิกจำนวนมากเคยถูกขังและประหารที่นี่ในการเบียดเบียนปลายสมัยโชซอน
    id:
      title: Paus Fransiskus mengunjungi Haemi
      summary: Paus Fransiskus merayakan misa bersama kaum muda Asia di Benteng Haemieupseong. Banyak umat Katolik dipenjara dan dihukum mati di sana pada masa penganiayaan di akhir zaman Joseon.
