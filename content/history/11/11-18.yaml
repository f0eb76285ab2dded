- id: 2005-busan-apec-summit
  year: 2005
  calendar: gregorian
  placeIds: [tour-126081]
  source:
    dataset: kowiki-article
    reference: '2005년 부산 APEC 정상회담'
  texts:
    ko:
      title: 부산에서 아시아 태평양 정상회의
      summary: 아시아 태평양 스물한 개 경제체의 정상들이 이틀 일정으로 부산에 모였습니다. 둘째 날 회의장으로 지은 누리마루는 해운대 해변 끝의 동백섬에 있습니다.
    en:
      title: Asia-Pacific leaders meet in Busan
      summary: Leaders of twenty-one Pacific Rim economies gathered in Busan for a two-day summit. Nurimaru, the glass pavilion built for their second session, stands on Dongbaekseom at the western end of Haeundae Beach.
    ja:
      title: 釜山でアジア太平洋の首脳会議
      summary: 環太平洋の二十一の国と地域の首脳が、二日間の日程で釜山に集まりました。二日目の会場として建てられたガラス張りのヌリマルは、海雲台ビーチの西端の冬柏島にあります。
    zh-Hans:
      title: 亚太领导人齐聚釜山
      summary: 二十一个亚太经济体的领导人在釜山举行为期两天的会议。为第二天会议而建的玻璃建筑世峰楼，位于海云台海滩西端的冬柏岛。
    es:
      title: Cumbre de Asia y el Pacífico en Busan
      summary: Los líderes de veintiuna economías del Pacífico se reunieron dos días en Busan. Nurimaru, el pabellón de cristal construido para la segunda sesión, está en Dongbaekseom, en el extremo oeste de la playa de Haeundae.
    pt:
      title: Cúpula da Ásia e do Pacífico em Busan
      summary: Líderes de vinte e uma economias do Pacífico reuniram-se por dois dias em Busan. Nurimaru, o pavilhão de vidro erguido para a segunda sessão, fica em Dongbaekseom, na ponta oeste da praia de Haeundae.
    vi:
      title: Hội nghị cấp cao châu Á Thái Bình Dương ở Busan
      summary: Lãnh đạo hai mươi mốt nền kinh tế vành đai Thái Bình Dương họp thượng đỉnh hai ngày tại Busan. Nurimaru, tòa nhà kính xây cho phiên thứ hai, nằm trên Dongbaekseom ở đầu phía tây bãi biển Haeundae.
    th:
      title: ผู้นำเอเปกประชุมที่ปูซาน
      summary: ผู้นำยี่สิบเอ็ดเขตเศรษฐกิจริมมหาสมุทรแปซิฟิกประชุมสุดยอดสองวันที่ปูซาน อาคารกระจกนูรีมารูซึ่งสร้างสำหรับการประชุมวันที่สองตั้งอยู่บนทงแบ็กซอมที่ปลายด้านตะวันตกของหาดแฮอุนแด
    id:
      title: Pemimpin Asia Pasifik bertemu di Busan
      summary: Pemimpin dua puluh satu ekonomi Pasifik menggelar konferensi tingkat tinggi dua hari di Busan. Nurimaru, paviliun kaca yang dibangun untuk sidang kedua, berdiri di Dongbaekseom di ujung barat Pantai Haeundae.
