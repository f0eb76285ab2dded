- id: 1398-sungnyemun-completed
  year: 1398
  calendar: gregorian
  lunarDate: { year: 1398, month: 2, day: 8 }
  placeIds: [tour-128162]
  source:
    dataset: annals
    reference: waa_10702008_001
  texts:
    ko:
      title: 숭례문 완공
      summary: 새 도읍 한양의 남쪽 정문이 완성되어 조선을 세운 태조가 직접 나가 살펴보았습니다. 예를 높인다는 뜻의 숭례문은 그 뒤 500년 동안 사신과 장사꾼이 드나드는 서울의 얼굴이었습니다.
    en:
      title: Seoul's great south gate is finished
      summary: The main southern gate of the new capital was completed, and King Taejo, founder of Joseon, went to inspect it. Sungnyemun, the Gate of Exalted Propriety, greeted envoys and traders arriving in Seoul for the next five centuries.
    ja:
      title: 崇礼門が完成
      summary: 新しい都の南の正門が完成し、朝鮮を建てた太祖が自ら視察しました。礼を尊ぶという意味の崇礼門は、その後500年にわたり使節や商人を迎える都の顔でした。
    zh-Hans:
      title: 崇礼门建成
      summary: 新都汉阳的南面正门竣工，朝鲜开国君主太祖亲往视察。崇礼门取崇尚礼义之意，此后五百年一直是迎接使节和商旅的都城门面。
    es:
      title: Se termina la gran puerta sur de Seúl
      summary: Quedó terminada la puerta principal del sur de la nueva capital, y el rey Taejo, fundador de Joseon, fue a inspeccionarla. Sungnyemun, la Puerta del Respeto a los Ritos, recibió a embajadores y mercaderes durante los cinco siglos siguientes.
    pt:
      title: Fica pronto o grande portão sul de Seul
      summary: O portão principal do sul da nova capital ficou pronto, e o rei Taejo, fundador de Joseon, foi inspecioná-lo. Sungnyemun, o Portão do Respeito aos Ritos, recebeu emissários e mercadores pelos cinco séculos seguintes.
    vi:
      title: Hoàn thành cổng nam kinh thành
      summary: Cổng chính phía nam của kinh đô mới hoàn thành, và vua Taejo, người sáng lập Joseon, đích thân đến xem. Sungnyemun, nghĩa là cổng tôn sùng lễ nghĩa, đã đón sứ thần và thương nhân vào Seoul suốt năm thế kỷ sau đó.
    th:
      title: ประตูใหญ่ทิศใต้ของโซลสร้างเสร็จ
      summary: ประตูหลักทิศใต้ของราชธานีใหม่สร้างเสร็จ และพระเจ้าแทโจผู้ก่อตั้งโชซอนเสด็จไปทอดพระเนตร ซุงนเยมุนซึ่งแปลว่าประตูเชิดชูจารีต ต้อนรับทูตและพ่อค้าที่มาโซลต่อมาอีกห้าศตวรรษ
    id:
      title: Gerbang besar selatan Seoul rampung
      summary: Gerbang utama selatan ibu kota baru selesai dibangun, dan Raja Taejo, pendiri Joseon, datang meninjaunya. Sungnyemun, Gerbang Penjunjung Tata Krama, menyambut utusan dan pedagang yang tiba di Seoul selama lima abad berikutnya.
